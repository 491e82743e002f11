import { defineTexts } from '../defineTexts';

export const recordTexts = defineTexts({
  en: {
    record: {
      title: 'Battery record',
      blank: 'No details yet',
      edit: 'Edit battery details',
      fitted: (day: string) => `Fitted ${day}`,
      warranty: (day: string) => `Warranty until ${day}`,
      warrantyOver: (day: string) => `Warranty ended ${day}`,
      warrantyTitle: 'Battery warranty ends',
      warrantyHint: 'A warranty adds a deadline, which reminds you 30 days before it ends.',
      modelExample: 'e.g. L3 760 A',
      recorded: 'New battery recorded',
      recordedAlready: 'This replacement was recorded already. Its details are saved.',
      pairChip: 'Pair the new battery',
    },
    field: {
      fittedOn: 'Fitting date',
      batteryModel: 'Battery model',
      warrantyUntil: 'Warranty ends',
    },
    rule: {
      fittedOn: 'Choose today or an earlier day.',
      batteryModel: 'Use at most 60 characters.',
      warrantyUntil: 'Choose a day after the fitting date.',
    },
  },
  de: {
    record: {
      title: 'Batteriedaten',
      blank: 'Noch keine Angaben',
      edit: 'Batteriedaten bearbeiten',
      fitted: (day) => `Eingebaut am ${day}`,
      warranty: (day) => `Garantie bis ${day}`,
      warrantyOver: (day) => `Garantie endete am ${day}`,
      warrantyTitle: 'Batteriegarantie endet',
      warrantyHint: 'Eine Garantie legt einen Termin an, der dich 30 Tage vor ihrem Ende erinnert.',
      modelExample: 'z. B. L3 760 A',
      recorded: 'Neue Batterie eingetragen',
      recordedAlready: 'Dieser Wechsel war schon eingetragen. Die Angaben sind gespeichert.',
      pairChip: 'Neue Batterie koppeln',
    },
    field: {
      fittedOn: 'Einbaudatum',
      batteryModel: 'Batteriemodell',
      warrantyUntil: 'Garantie endet',
    },
    rule: {
      fittedOn: 'Wähle heute oder einen früheren Tag.',
      batteryModel: 'Höchstens 60 Zeichen.',
      warrantyUntil: 'Wähle einen Tag nach dem Einbau.',
    },
  },
  it: {
    record: {
      title: 'Scheda della batteria',
      blank: 'Ancora nessun dato',
      edit: 'Modifica i dati della batteria',
      fitted: (day) => `Montata: ${day}`,
      warranty: (day) => `Garanzia fino a: ${day}`,
      warrantyOver: (day) => `Garanzia scaduta: ${day}`,
      warrantyTitle: 'Scade la garanzia della batteria',
      warrantyHint: 'La garanzia aggiunge una scadenza, con un promemoria 30 giorni prima.',
      modelExample: 'es. L3 760 A',
      recorded: 'Nuova batteria registrata',
      recordedAlready: 'Questo cambio era già registrato. I dati sono salvati.',
      pairChip: 'Associa la nuova batteria',
    },
    field: {
      fittedOn: 'Data di montaggio',
      batteryModel: 'Modello della batteria',
      warrantyUntil: 'Fine della garanzia',
    },
    rule: {
      fittedOn: 'Scegli oggi o un giorno precedente.',
      batteryModel: 'Al massimo 60 caratteri.',
      warrantyUntil: 'Scegli un giorno dopo il montaggio.',
    },
  },
});
