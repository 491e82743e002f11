import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const repeatTexts = defineTexts({
  en: {
    deadlines: {
      repeat: { none: 'None', monthly: 'Monthly', yearly: 'Yearly' },
      weekly: 'Weekly',
      span: {
        weeks: (count: number) => english.counted(count, 'week', 'weeks'),
        months: (count: number) => english.counted(count, 'month', 'months'),
        years: (count: number) => english.counted(count, 'year', 'years'),
      },
      every: (span: string) => `Every ${span}`,
      afterDone: (span: string) => `${span} after done`,
      custom: 'Custom',
      unit: { weeks: 'Weeks', months: 'Months', years: 'Years' },
      countedFrom: { due: 'Due date', done: 'Day it is done' },
    },
    field: { repeatEvery: 'Repeat every', repeatUnit: 'Unit', repeatFrom: 'Counted from' },
    rule: { repeatEvery: 'Enter a whole number from 1 to 99' },
    example: { repeatEvery: 'e.g. 6' },
  },
  de: {
    deadlines: {
      repeat: { none: 'Nie', monthly: 'Monatlich', yearly: 'Jährlich' },
      weekly: 'Wöchentlich',
      span: {
        weeks: (count) => german.counted(count, 'Woche', 'Wochen'),
        months: (count) => german.counted(count, 'Monat', 'Monate'),
        years: (count) => german.counted(count, 'Jahr', 'Jahre'),
      },
      every: (span) => `Alle ${span}`,
      afterDone: (span) => `${span} ab Erledigung`,
      custom: 'Andere',
      unit: { weeks: 'Wochen', months: 'Monate', years: 'Jahre' },
      countedFrom: { due: 'Fälligkeit', done: 'Erledigung' },
    },
    field: { repeatEvery: 'Wiederholen alle', repeatUnit: 'Einheit', repeatFrom: 'Gerechnet ab' },
    rule: { repeatEvery: 'Gib eine ganze Zahl von 1 bis 99 ein' },
    example: { repeatEvery: 'z. B. 6' },
  },
  it: {
    deadlines: {
      repeat: { none: 'Mai', monthly: 'Mensile', yearly: 'Annuale' },
      weekly: 'Settimanale',
      span: {
        weeks: (count) => italian.counted(count, 'settimana', 'settimane'),
        months: (count) => italian.counted(count, 'mese', 'mesi'),
        years: (count) => italian.counted(count, 'anno', 'anni'),
      },
      every: (span) => `Ogni ${span}`,
      afterDone: (span) => `${span} da quando è fatta`,
      custom: 'Altro',
      unit: { weeks: 'Settimane', months: 'Mesi', years: 'Anni' },
      countedFrom: { due: 'Scadenza', done: 'Quando è fatta' },
    },
    field: { repeatEvery: 'Ripeti ogni', repeatUnit: 'Unità', repeatFrom: 'A partire da' },
    rule: { repeatEvery: 'Inserisci un numero intero da 1 a 99' },
    example: { repeatEvery: 'es. 6' },
  },
});
