import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const batteryWarningTexts = defineTexts({
  en: {
    batteryWarning: {
      subject: {
        recharge: 'Recharge soon',
        unread: 'No recent reading',
        lookIn: 'Time to look in',
        full: 'About full',
        chargerOff: 'The charger seems to be off',
      },
      reaches: (level: string, dates: string) => `Left parked, it falls to ${level}: ${dates}.`,
      body: {
        unread: 'It has not been read for a week. Open Cranklight beside it.',
        lookIn: 'Take a reading, to be sure that the charger still works.',
        full: 'The battery should be full by now. Take a reading to be sure.',
        chargerOff: 'The charge is falling. Check the charger’s plug, clamps and fuse.',
      },
      several: {
        recharge: (count: number) => `Recharge ${english.vehicles(count)} soon`,
        unread: (count: number) => `${english.vehicles(count)} not read for a week`,
        lookIn: (count: number) => `Look in on ${english.vehicles(count)}`,
        full: (count: number) => `${count} batteries are about full`,
        chargerOff: (count: number) => `${count} chargers seem to be off`,
      },
    },
  },
  de: {
    batteryWarning: {
      subject: {
        recharge: 'Bald nachladen',
        unread: 'Ohne neue Messung',
        lookIn: 'Zeit zum Nachsehen',
        full: 'Etwa voll',
        chargerOff: 'Ladegerät wohl aus',
      },
      reaches: (level, dates) => `Ohne Fahrt sinkt die Ladung auf ${level}: ${dates}`,
      body: {
        unread: 'Seit einer Woche nicht gemessen. Öffne Cranklight am Fahrzeug.',
        lookIn: 'Miss nach, ob das Ladegerät noch arbeitet.',
        full: 'Die Batterie sollte jetzt voll sein. Miss zur Sicherheit nach.',
        chargerOff: 'Die Ladung sinkt. Prüfe Stecker, Klemmen und Sicherung des Ladegeräts.',
      },
      several: {
        recharge: (count) => `${german.vehicles(count)} bald nachladen`,
        unread: (count) => `${german.vehicles(count)} seit einer Woche nicht gemessen`,
        lookIn: (count) => `Sieh nach ${german.vehiclesDative(count)}`,
        full: (count) => `${count} Batterien sind etwa voll`,
        chargerOff: (count) => `${count} Ladegeräte sind wohl aus`,
      },
    },
  },
  it: {
    batteryWarning: {
      subject: {
        recharge: 'Ricarica presto',
        unread: 'Senza dati recenti',
        lookIn: 'È ora di controllare',
        full: 'Quasi carica',
        chargerOff: 'Il caricabatterie sembra spento',
      },
      reaches: (level, dates) => `Se resta fermo, la carica scende a ${level}: ${dates}.`,
      body: {
        unread: 'Non viene letto da una settimana. Apri Cranklight vicino al veicolo.',
        lookIn: 'Fai una lettura per verificare che il caricabatterie funzioni ancora.',
        full: 'La batteria dovrebbe essere piena. Fai una lettura per conferma.',
        chargerOff: 'La carica scende. Controlla spina, pinze e fusibile del caricabatterie.',
      },
      several: {
        recharge: (count) => `Ricarica presto ${italian.vehicles(count)}`,
        unread: (count) => `${italian.vehicles(count)} senza letture da una settimana`,
        lookIn: (count) => `Controlla ${italian.vehicles(count)}`,
        full: (count) => `${count} batterie sono quasi cariche`,
        chargerOff: (count) => `${count} caricabatterie sembrano spenti`,
      },
    },
  },
});
