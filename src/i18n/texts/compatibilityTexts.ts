import { defineTexts } from '../defineTexts';

export const compatibilityTexts = defineTexts({
  en: {
    compatibility: {
      title: 'Compatibility check',
      intro: 'Find the sensor-equipped battery, or the kit, that fits a vehicle.',
      check: 'Check',
      notCompatible: 'Not compatible',
      noMatch: 'No listed battery; the universal kit fits standard batteries',
      otherName:
        'These models are listed for that year. If yours is one of them by another name, its answer counts instead.',
      suggestions: 'Suggestions',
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
      otherName:
        'Diese Modelle sind für das Baujahr gelistet. Ist deines unter anderem Namen dabei, gilt dessen Ergebnis.',
      suggestions: 'Vorschläge',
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
      otherName:
        'Per quell’anno sono in elenco questi modelli. Se il tuo è tra questi con un altro nome, vale il suo risultato.',
      suggestions: 'Suggerimenti',
      batteryWithSensor: 'Batteria con sensore integrato',
      kitFits: 'Kit adatto',
      kitDoesNotFit: 'Kit non adatto',
    },
  },
});
