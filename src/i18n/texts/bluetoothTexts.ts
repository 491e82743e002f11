import { defineTexts } from '../defineTexts';

export const bluetoothTexts = defineTexts({
  en: {
    failure: {
      denied: 'Cranklight needs Bluetooth permission to find and read your battery sensor.',
      off: 'Bluetooth is off. Turn it on and try again.',
      locationOff: 'This Android version finds sensors only while Location is on.',
      unsupported: 'This phone has no Bluetooth Low Energy.',
      scanFailed:
        'The phone could not search for sensors. Try again in half a minute, or turn Bluetooth off and on.',
      busy: 'Sensor busy, retry',
      outOfRange: 'Sensor out of range',
    },
  },
  de: {
    failure: {
      denied:
        'Cranklight braucht die Bluetooth-Berechtigung, um deinen Sensor zu finden und auszulesen.',
      off: 'Bluetooth ist aus. Schalte es ein und versuche es erneut.',
      locationOff: 'Diese Android-Version findet Sensoren nur mit eingeschaltetem Standort.',
      unsupported: 'Dieses Handy hat kein Bluetooth Low Energy.',
      scanFailed:
        'Das Handy konnte nicht nach Sensoren suchen. Versuche es in einer halben Minute erneut oder schalte Bluetooth aus und ein.',
      busy: 'Sensor belegt, bitte erneut versuchen',
      outOfRange: 'Sensor außer Reichweite',
    },
  },
  it: {
    failure: {
      denied: 'Cranklight ha bisogno del permesso Bluetooth per trovare e leggere il sensore.',
      off: 'Il Bluetooth è spento. Attivalo e riprova.',
      locationOff: 'Questa versione di Android trova i sensori solo con la posizione attiva.',
      unsupported: 'Questo telefono non ha il Bluetooth Low Energy.',
      scanFailed:
        'Il telefono non è riuscito a cercare i sensori. Riprova tra mezzo minuto, o spegni e riaccendi il Bluetooth.',
      busy: 'Sensore occupato, riprova',
      outOfRange: 'Sensore fuori portata',
    },
  },
});
