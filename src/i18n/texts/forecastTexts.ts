import { defineTexts } from '../defineTexts';

export const forecastTexts = defineTexts({
  en: {
    forecast: {
      title: 'If left parked',
      perDay: (points: string) => `−${points}\u00a0% a day`,
      draw: (milliamps: string) => `about ${milliamps}\u00a0mA`,
      reaches: (level: string, dates: string) => `Down to ${level}: ${dates}`,
      highDrain: 'High drain',
      highDrainAdvice: 'Something draws power while parked. Unplug accessories, or have it traced.',
      tooLittle: 'Too little data for a forecast. It takes a few parked readings, days apart.',
      explanation:
        'The forecast comes from this vehicle’s own parked readings, leaving out drives and charges. Each date is a range, and holds only while the vehicle stays parked. With the battery’s capacity, a drain above about 50 mA is flagged.',
    },
    charging: {
      title: 'Charging',
      full: 'Fully charged',
      fullHint: 'Unplug the charger, unless it is made to stay connected.',
      fullAround: (time: string) => `Full around ${time}`,
      fullByNow: 'It should be full by now. Take a reading to be sure.',
      measuring: 'Once the charge has risen a little, this says when it will be full.',
      since: (charge: string, time: string) => `From ${charge} on ${time}`,
    },
  },
  de: {
    forecast: {
      title: 'Wenn es steht',
      perDay: (points) => `−${points}\u00a0% pro Tag`,
      draw: (milliamps) => `etwa ${milliamps}\u00a0mA`,
      reaches: (level, dates) => `Sinkt auf ${level}: ${dates}`,
      highDrain: 'Hoher Ruhestrom',
      highDrainAdvice:
        'Etwas zieht im Stand Strom. Stecke Zubehör aus oder lass die Ursache suchen.',
      tooLittle:
        'Zu wenig Daten für eine Prognose. Sie braucht einige Messungen im Stand, mit Tagen Abstand.',
      explanation:
        'Die Prognose beruht auf den Messungen dieses Fahrzeugs im Stand, ohne Fahrten und Ladevorgänge. Jedes Datum ist ein Zeitraum und gilt nur, solange das Fahrzeug steht. Ist die Kapazität bekannt, wird ein Ruhestrom über etwa 50 mA gemeldet.',
    },
    charging: {
      title: 'Lädt',
      full: 'Voll geladen',
      fullHint: 'Trenne das Ladegerät, sofern es nicht für Dauerbetrieb gedacht ist.',
      fullAround: (time) => `Voll gegen ${time}`,
      fullByNow: 'Sie sollte jetzt voll sein. Miss zur Sicherheit nach.',
      measuring: 'Sobald die Ladung etwas gestiegen ist, steht hier, wann sie voll ist.',
      since: (charge, time) => `Von ${charge} am ${time}`,
    },
  },
  it: {
    forecast: {
      title: 'Se resta fermo',
      perDay: (points) => `−${points}\u00a0% al giorno`,
      draw: (milliamps) => `circa ${milliamps}\u00a0mA`,
      reaches: (level, dates) => `Scende a ${level}: ${dates}`,
      highDrain: 'Consumo alto',
      highDrainAdvice:
        'Qualcosa assorbe corrente da fermo. Scollega gli accessori o fai cercare la causa.',
      tooLittle:
        'Pochi dati per una previsione. Servono alcune letture da fermo, a giorni di distanza.',
      explanation:
        'La previsione nasce dalle letture di questo veicolo da fermo, esclusi viaggi e ricariche. Ogni data è un intervallo e vale solo finché il veicolo resta fermo. Se la capacità è nota, un consumo oltre circa 50 mA viene segnalato.',
    },
    charging: {
      title: 'In carica',
      full: 'Carica completa',
      fullHint: 'Scollega il caricabatterie, se non è fatto per restare collegato.',
      fullAround: (time) => `Piena verso: ${time}`,
      fullByNow: 'Ormai dovrebbe essere piena. Fai una lettura per conferma.',
      measuring: 'Appena la carica sale un po’, qui vedrai quando sarà piena.',
      since: (charge, time) => `Da ${charge}, ${time}`,
    },
  },
});
