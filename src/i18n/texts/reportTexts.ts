import { defineTexts } from '../defineTexts';

export const reportTexts = defineTexts({
  en: {
    report: {
      title: 'Report',
      intro: 'One workbook',
      introHint: 'An xlsx file with a sheet for each of these.',
      period: 'Period',
      usual: {
        last30Days: 'Last 30 days',
        lastMonth: 'Last month',
        thisYear: 'This year',
        lastYear: 'Last year',
      },
      from: 'From',
      to: 'To',
      endsEarly: 'The last day cannot be before the first',
      make: 'Create report',
      myData: 'Download my data',
      myDataHint:
        'One workbook with all your vehicles, alerts, deadlines, batteries and people, and every reading. For a large fleet this takes some minutes, so keep the app open.',
      download: 'Download',
      received: (megabytes: string) => `${megabytes}\u00a0MB so far`,
    },
  },
  de: {
    report: {
      title: 'Bericht',
      intro: 'Eine Arbeitsmappe',
      introHint: 'Eine xlsx-Datei mit diesen Blättern.',
      period: 'Zeitraum',
      usual: {
        last30Days: 'Letzte 30 Tage',
        lastMonth: 'Letzter Monat',
        thisYear: 'Dieses Jahr',
        lastYear: 'Letztes Jahr',
      },
      from: 'Von',
      to: 'Bis',
      endsEarly: 'Der letzte Tag darf nicht vor dem ersten liegen',
      make: 'Bericht erstellen',
      myData: 'Meine Daten herunterladen',
      myDataHint:
        'Eine Arbeitsmappe mit allen Fahrzeugen, Warnungen, Terminen, Batterien und Personen und jeder Messung. Bei einer großen Flotte dauert das einige Minuten; lass die App so lange offen.',
      download: 'Laden',
      received: (megabytes) => `Bisher ${megabytes}\u00a0MB`,
    },
  },
  it: {
    report: {
      title: 'Rapporto',
      intro: 'Un solo file',
      introHint: 'In formato xlsx, con questi fogli.',
      period: 'Periodo',
      usual: {
        last30Days: 'Ultimi 30 giorni',
        lastMonth: 'Mese scorso',
        thisYear: 'Quest’anno',
        lastYear: 'Anno scorso',
      },
      from: 'Dal',
      to: 'Al',
      endsEarly: 'L’ultimo giorno non può precedere il primo',
      make: 'Crea il rapporto',
      myData: 'Scarica i miei dati',
      myDataHint:
        'Un solo file con tutti i tuoi veicoli, avvisi, scadenze, batterie e persone, e ogni lettura. Per una flotta grande servono alcuni minuti: tieni aperta l’app.',
      download: 'Scarica',
      received: (megabytes) => `Finora ${megabytes}\u00a0MB`,
    },
  },
});
