import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const replacementTexts = defineTexts({
  en: {
    replacements: {
      horizon: 'Due within',
      months: (count: number) => english.counted(count, 'month', 'months'),
      dueNow: 'Due now',
      toOrder: 'To order',
      total: (batteries: number, vehicles: number) =>
        `${english.counted(batteries, 'battery', 'batteries')} for ${english.vehicles(vehicles)}`,
      pairs: 'A 24 V vehicle counts as two batteries, which are replaced together.',
      unknownSize: 'Size not known',
      lookingUp: 'Looking up catalog codes…',
      noCatalog: 'Catalog codes are missing',
      share: 'Share with a supplier',
      none: (months: number) => `None due within ${months} months`,
      noneHint: 'This follows each sensor’s estimate at its last reading.',
      unread: (count: number) => `Left out for want of an estimate: ${english.vehicles(count)}.`,
      heading: {
        code: 'Catalog code',
        within: (months: number) => `Batteries within ${months} months`,
        models: 'For',
        fitted: 'Now fitted',
      },
    },
  },
  de: {
    replacements: {
      horizon: 'Fällig binnen',
      months: (count) => german.counted(count, 'Monat', 'Monate'),
      dueNow: 'Jetzt fällig',
      toOrder: 'Zu bestellen',
      total: (batteries, vehicles) =>
        `${german.counted(batteries, 'Batterie', 'Batterien')} für ${german.vehicles(vehicles)}`,
      pairs: 'Ein Fahrzeug mit 24 V zählt als zwei Batterien, die zusammen getauscht werden.',
      unknownSize: 'Größe unbekannt',
      lookingUp: 'Katalognummern werden gesucht…',
      noCatalog: 'Katalognummern fehlen',
      share: 'An Lieferanten senden',
      none: (months) => `In ${months} Monaten ist keine fällig`,
      noneHint: 'Das folgt der Schätzung jedes Sensors bei seiner letzten Messung.',
      unread: (count) => `Mangels Schätzung nicht enthalten: ${german.vehicles(count)}.`,
      heading: {
        code: 'Katalognummer',
        within: (months) => `Batterien binnen ${months} Monaten`,
        models: 'Für',
        fitted: 'Jetzt verbaut',
      },
    },
  },
  it: {
    replacements: {
      horizon: 'Entro',
      months: (count) => italian.counted(count, 'mese', 'mesi'),
      dueNow: 'Subito',
      toOrder: 'Da ordinare',
      total: (batteries, vehicles) =>
        `${italian.counted(batteries, 'batteria', 'batterie')} per ${italian.vehicles(vehicles)}`,
      pairs: 'Un veicolo a 24 V conta come due batterie, che si sostituiscono insieme.',
      unknownSize: 'Taglia ignota',
      lookingUp: 'Ricerca dei codici di catalogo…',
      noCatalog: 'Mancano i codici di catalogo',
      share: 'Invia a un fornitore',
      none: (months) => `Nessuna entro ${months} mesi`,
      noneHint: 'Vale la stima di ogni sensore alla sua ultima lettura.',
      unread: (count) => `Senza stima, quindi fuori elenco: ${italian.vehicles(count)}.`,
      heading: {
        code: 'Codice di catalogo',
        within: (months) => `Batterie entro ${months} mesi`,
        models: 'Per',
        fitted: 'Ora montata',
      },
    },
  },
});
