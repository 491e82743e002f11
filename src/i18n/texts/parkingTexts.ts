import { english, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const parkingTexts = defineTexts({
  en: {
    parking: {
      title: 'Park until',
      hint: 'Will it start when you are back?',
      returnDate: 'Return date',
      onCharger: 'On a charger or solar',
      lookIn: 'Remind me to look in every',
      days: (count: number) => english.days(count),
      lookInEvery: (count: number) => `You are reminded to look in every ${english.days(count)}.`,
      answer: {
        shouldStart: 'It should start',
        risky: 'Risky',
        willNot: 'It will not start',
      },
      expected: (range: string) => `Expected charge: ${range}`,
      estimated:
        'This is an estimate from a typical drain for a battery of this size. A few parked readings will measure its own.',
      beforeLeaving: 'Before you leave',
      step: {
        read: 'Take a reading, for a surer answer.',
        testBattery: 'Have the battery tested: it is weak already.',
        chargeFully: 'Charge the battery fully.',
        maintain: 'Connect a maintenance charger, or disconnect the battery.',
        switchOff: 'Unplug accessories, and switch every light off.',
        checkCharger: 'See that the charger is on, and made to stay connected.',
      },
      save: 'Save plan',
      change: 'Change plan',
      end: 'End plan',
      parkedUntil: (day: string) => `Parked until ${day}`,
      chargedUntil: (day: string) => `On a charger until ${day}`,
      endsWithDrive: 'A drive ends the plan',
    },
    rule: {
      returnDate: 'Choose a day after today.',
    },
    writeName: {
      'battery.park': 'parking plan',
      'battery.unpark': 'end of the parking plan',
    },
  },
  de: {
    parking: {
      title: 'Parken bis',
      hint: 'Startet es, wenn du zurück bist?',
      returnDate: 'Rückkehr am',
      onCharger: 'An Ladegerät oder Solar',
      lookIn: 'Ans Nachsehen erinnern alle',
      days: (count) => `${count} Tage`,
      lookInEvery: (count) => `Du wirst alle ${count} Tage ans Nachsehen erinnert.`,
      answer: {
        shouldStart: 'Es sollte starten',
        risky: 'Riskant',
        willNot: 'Es wird nicht starten',
      },
      expected: (range) => `Erwartete Ladung: ${range}`,
      estimated:
        'Das ist eine Schätzung nach dem üblichen Ruhestrom bei dieser Batteriegröße. Einige Messungen im Stand zeigen den eigenen.',
      beforeLeaving: 'Bevor du gehst',
      step: {
        read: 'Miss nach, damit die Antwort sicherer wird.',
        testBattery: 'Lass die Batterie testen: Sie ist schon schwach.',
        chargeFully: 'Lade die Batterie voll.',
        maintain: 'Schließe ein Erhaltungsladegerät an oder klemme die Batterie ab.',
        switchOff: 'Stecke Zubehör aus und schalte alle Lichter ab.',
        checkCharger: 'Prüfe, ob das Ladegerät an und für Dauerbetrieb geeignet ist.',
      },
      save: 'Plan speichern',
      change: 'Plan ändern',
      end: 'Plan beenden',
      parkedUntil: (day) => `Geparkt bis ${day}`,
      chargedUntil: (day) => `Am Ladegerät bis ${day}`,
      endsWithDrive: 'Eine Fahrt beendet den Plan',
    },
    rule: {
      returnDate: 'Wähle einen Tag nach heute.',
    },
    writeName: {
      'battery.park': 'Parkplan',
      'battery.unpark': 'Ende des Parkplans',
    },
  },
  it: {
    parking: {
      title: 'Sosta fino a',
      hint: 'Partirà al tuo ritorno?',
      returnDate: 'Data del ritorno',
      onCharger: 'Con caricabatterie o solare',
      lookIn: 'Ricordami di controllare ogni',
      days: (count) => italian.days(count),
      lookInEvery: (count) => `Ti ricordiamo di controllare ogni ${italian.days(count)}.`,
      answer: {
        shouldStart: 'Dovrebbe partire',
        risky: 'Rischioso',
        willNot: 'Non partirà',
      },
      expected: (range) => `Carica prevista: ${range}`,
      estimated:
        'È una stima basata sul consumo tipico per una batteria di questa taglia. Alcune letture da fermo misureranno quello reale.',
      beforeLeaving: 'Prima di partire',
      step: {
        read: 'Fai una lettura per una risposta più sicura.',
        testBattery: 'Fai provare la batteria: è già debole.',
        chargeFully: 'Carica del tutto la batteria.',
        maintain: 'Collega un mantenitore o stacca la batteria.',
        switchOff: 'Scollega gli accessori e spegni tutte le luci.',
        checkCharger: 'Verifica che il caricabatterie sia acceso e adatto a restare collegato.',
      },
      save: 'Salva il piano',
      change: 'Modifica il piano',
      end: 'Termina il piano',
      parkedUntil: (day) => `In sosta fino a: ${day}`,
      chargedUntil: (day) => `In carica fino a: ${day}`,
      endsWithDrive: 'Un tragitto termina il piano',
    },
    rule: {
      returnDate: 'Scegli un giorno dopo oggi.',
    },
    writeName: {
      'battery.park': 'piano di sosta',
      'battery.unpark': 'fine del piano di sosta',
    },
  },
});
