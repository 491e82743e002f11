import { defineTexts } from '../defineTexts';

export const compatibilityTexts = defineTexts({
  en: {
    compatibility: {
      title: 'Compatibility check',
      intro: 'Find the sensor-equipped battery, or the kit, that fits a vehicle.',
      check: 'Check',
      notCompatible: 'Not compatible',
      noMatch: 'No listed battery; the universal kit fits standard batteries',
      batteryWithSensor: 'Battery with built-in sensor',
      kitFits: 'The kit fits',
      kitDoesNotFit: 'The kit does not fit',
    },
  },
  de: {
    compatibility: {
      title: 'Kompatibilität prüfen',
      intro: 'Finde die Batterie mit Sensor oder das Kit für ein Fahrzeug.',
      check: 'Prüfen',
      notCompatible: 'Nicht kompatibel',
      noMatch: 'Keine Batterie gelistet; das Universal-Kit passt auf Standardbatterien',
      batteryWithSensor: 'Batterie mit eingebautem Sensor',
      kitFits: 'Das Kit passt',
      kitDoesNotFit: 'Kit passt nicht',
    },
  },
  it: {
    compatibility: {
      title: 'Verifica compatibilità',
      intro: 'Trova la batteria con sensore, o il kit, per un veicolo.',
      check: 'Verifica',
      notCompatible: 'Non compatibile',
      noMatch: 'Nessuna batteria in elenco; il kit universale è adatto alle batterie standard',
      batteryWithSensor: 'Batteria con sensore integrato',
      kitFits: 'Kit adatto',
      kitDoesNotFit: 'Kit non adatto',
    },
  },
});
