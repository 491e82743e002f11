import { defineTexts } from '../defineTexts';

export const alertMeaningTexts = defineTexts({
  en: {
    alerts: {
      title: {
        lowCharge: 'Low battery charge',
        deepDischarge: 'Deep discharge',
        weakBattery: 'Weak battery',
        alternatorLow: 'Alternator low',
        alternatorOver: 'Alternator overcharge',
        chargerOver: 'Charger overcharge',
      },
      meaning: {
        lowCharge: 'The battery is less than half full.',
        deepDischarge: 'The battery is nearly empty, which damages it.',
        weakBattery: 'The battery has lost most of its strength.',
        alternatorLow: 'The running engine does not charge the battery enough.',
        alternatorOver: 'The charging voltage is high enough to harm the battery.',
        chargerOver: 'With the engine off, a charger or solar panel drives the voltage too high.',
      },
      ifRunning: {
        low: 'This is too low if the engine is running.',
        over: 'This is the alternator overcharging, if the engine is running.',
      },
      pastMeaning: {
        lowCharge: 'The battery was less than half full.',
        deepDischarge: 'The battery was nearly empty.',
        weakBattery: 'The battery had lost most of its strength.',
        alternatorLow: 'The running engine did not charge the battery enough.',
        alternatorOver: 'The charging voltage was too high.',
        chargerOver: 'A charger or solar panel drove the voltage too high.',
      },
      withdrawal: {
        briefDip: 'It was over within seconds, so it was no fault.',
        engineOff: 'The engine was off, so it was no fault of the alternator.',
        smartAlternator: 'It was a smart alternator’s pause, and no fault.',
        wrongSystem: 'It was judged by the wrong system voltage, 12 or 24 V.',
      },
      limit: (value: string) => `limit ${value}`,
      healthyRange: (range: string) => `healthy ${range}`,
    },
  },
  de: {
    alerts: {
      title: {
        lowCharge: 'Niedrige Ladung',
        deepDischarge: 'Tiefentladung',
        weakBattery: 'Schwache Batterie',
        alternatorLow: 'Lichtmaschine zu schwach',
        alternatorOver: 'Lichtmaschine überlädt',
        chargerOver: 'Ladegerät überlädt',
      },
      meaning: {
        lowCharge: 'Die Batterie ist weniger als halb voll.',
        deepDischarge: 'Die Batterie ist fast leer, und das schadet ihr.',
        weakBattery: 'Die Batterie hat den Großteil ihrer Kraft verloren.',
        alternatorLow: 'Der laufende Motor lädt die Batterie nicht genug.',
        alternatorOver: 'Die Ladespannung ist so hoch, dass sie der Batterie schadet.',
        chargerOver:
          'Bei stehendem Motor treibt ein Ladegerät oder Solarmodul die Spannung zu hoch.',
      },
      ifRunning: {
        low: 'Das ist zu wenig, falls der Motor läuft.',
        over: 'Falls der Motor läuft, überlädt die Lichtmaschine.',
      },
      pastMeaning: {
        lowCharge: 'Die Batterie war weniger als halb voll.',
        deepDischarge: 'Die Batterie war fast leer.',
        weakBattery: 'Die Batterie hatte den Großteil ihrer Kraft verloren.',
        alternatorLow: 'Der laufende Motor lud die Batterie nicht genug.',
        alternatorOver: 'Die Ladespannung war zu hoch.',
        chargerOver: 'Ein Ladegerät oder Solarmodul trieb die Spannung zu hoch.',
      },
      withdrawal: {
        briefDip: 'Es war nach Sekunden vorbei und daher kein Fehler.',
        engineOff: 'Der Motor war aus, also lag es nicht an der Lichtmaschine.',
        smartAlternator: 'Es war die Pause einer intelligenten Lichtmaschine, kein Fehler.',
        wrongSystem: 'Es wurde nach der falschen Bordspannung beurteilt, 12 oder 24 V.',
      },
      limit: (value) => `Grenze ${value}`,
      healthyRange: (range) => `normal ${range}`,
    },
  },
  it: {
    alerts: {
      title: {
        lowCharge: 'Carica bassa',
        deepDischarge: 'Scarica profonda',
        weakBattery: 'Batteria debole',
        alternatorLow: 'Alternatore debole',
        alternatorOver: 'Alternatore in sovraccarica',
        chargerOver: 'Caricabatterie in sovraccarica',
      },
      meaning: {
        lowCharge: 'La batteria è sotto metà carica.',
        deepDischarge: 'La batteria è quasi scarica, e questo la danneggia.',
        weakBattery: 'La batteria ha perso gran parte della sua forza.',
        alternatorLow: 'Il motore acceso non carica abbastanza la batteria.',
        alternatorOver: 'La tensione di carica è così alta da danneggiare la batteria.',
        chargerOver:
          'A motore spento, un caricabatterie o un pannello solare alza troppo la tensione.',
      },
      ifRunning: {
        low: 'È troppo poco, se il motore è acceso.',
        over: 'Se il motore è acceso, l’alternatore carica troppo.',
      },
      pastMeaning: {
        lowCharge: 'La batteria era sotto metà carica.',
        deepDischarge: 'La batteria era quasi scarica.',
        weakBattery: 'La batteria aveva perso gran parte della sua forza.',
        alternatorLow: 'Il motore acceso non caricava abbastanza la batteria.',
        alternatorOver: 'La tensione di carica era troppo alta.',
        chargerOver: 'Un caricabatterie o un pannello solare alzava troppo la tensione.',
      },
      withdrawal: {
        briefDip: 'È durato pochi secondi, quindi non era un guasto.',
        engineOff: 'Il motore era spento, quindi non era un guasto dell’alternatore.',
        smartAlternator: 'Era la pausa di un alternatore intelligente, non un guasto.',
        wrongSystem: 'Era stato valutato con la tensione di bordo sbagliata, 12 o 24 V.',
      },
      limit: (value) => `limite ${value}`,
      healthyRange: (range) => `normale ${range}`,
    },
  },
});
