import { english, german, italian } from '../counts';
import { defineTexts, joinTexts } from '../defineTexts';
import { depotTexts } from './depotTexts';

const ownTexts = defineTexts({
  en: {
    yard: {
      title: 'Read all nearby',
      heard: (count: number) => `${english.counted(count, 'sensor', 'sensors')} heard`,
      progress: (done: number, all: number) => `Reading ${done} of ${all}`,
      outcome: {
        read: 'Read',
        busy: 'Busy',
        outOfRange: 'Out of range',
        unreadable: 'Unreadable data',
        cancelled: 'Not tried',
        sensorTaken: 'Paired elsewhere',
        pairingNeedsLink: 'Pair when online',
        pairingFailed: 'Server error',
        noSensor: 'No sensor',
      },
      needWork: (count: number) =>
        english.counted(count, 'vehicle needs work', 'vehicles need work'),
      noneNeedsWork: 'No work found',
      worn: (health: string) => `Worn battery, ${health} health`,
      checking: 'Checking the alternator, for up to 30 s.',
      retryRest: 'Retry the rest',
      noSensors: 'No sensors to read',
      noSensorsHint: 'Pair a sensor with a vehicle, or import their serials.',
    },
  },
  de: {
    yard: {
      title: 'Alle in der Nähe messen',
      heard: (count) => `${german.counted(count, 'Sensor', 'Sensoren')} empfangen`,
      progress: (done, all) => `Messung ${done} von ${all}`,
      outcome: {
        read: 'Gemessen',
        busy: 'Belegt',
        outOfRange: 'Außer Reichweite',
        unreadable: 'Daten unlesbar',
        cancelled: 'Nicht versucht',
        sensorTaken: 'Anderswo gekoppelt',
        pairingNeedsLink: 'Online koppeln',
        pairingFailed: 'Serverfehler',
        noSensor: 'Ohne Sensor',
      },
      needWork: (count) => `Arbeit an ${german.vehiclesDative(count)}`,
      noneNeedsWork: 'Nichts zu tun',
      worn: (health) => `Batterie verschlissen, Zustand ${health}`,
      checking: 'Die Lichtmaschine wird geprüft, bis zu 30 s lang.',
      retryRest: 'Rest wiederholen',
      noSensors: 'Keine Sensoren zu messen',
      noSensorsHint: 'Kopple einen Sensor mit einem Fahrzeug oder importiere die Seriennummern.',
    },
  },
  it: {
    yard: {
      title: 'Leggi tutti i vicini',
      heard: (count) => italian.counted(count, 'sensore rilevato', 'sensori rilevati'),
      progress: (done, all) => `Lettura ${done} di ${all}`,
      outcome: {
        read: 'Letto',
        busy: 'Occupato',
        outOfRange: 'Fuori portata',
        unreadable: 'Dati illeggibili',
        cancelled: 'Non provato',
        sensorTaken: 'Associato altrove',
        pairingNeedsLink: 'Associa online',
        pairingFailed: 'Errore del server',
        noSensor: 'Senza sensore',
      },
      needWork: (count) => `${italian.vehicles(count)} da sistemare`,
      noneNeedsWork: 'Niente da sistemare',
      worn: (health) => `Batteria usurata, salute ${health}`,
      checking: 'Verifica dell’alternatore, fino a 30 s.',
      retryRest: 'Riprova gli altri',
      noSensors: 'Nessun sensore da leggere',
      noSensorsHint: 'Associa un sensore a un veicolo o importa i seriali.',
    },
  },
});

export const yardTexts = joinTexts(ownTexts, depotTexts);
