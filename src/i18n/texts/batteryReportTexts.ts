import { defineTexts } from '../defineTexts';

export const batteryReportTexts = defineTexts({
  en: {
    batteryReport: {
      share: 'Share a report',
      hint: 'One page as a PDF',
      forWorkshop: 'Report for the workshop',
      title: 'Battery report',
      voltage: 'Voltage',
      lastCheck: 'Last guided check',
      noCheck: 'No guided check yet.',
      starts: 'Last starts, with their lowest voltage',
      noStarts: 'No starts recorded yet.',
      footnote:
        'Measured by a sensor at the battery’s posts. Charge, health and remaining life are the sensor’s estimates, and replace no load test.',
    },
  },
  de: {
    batteryReport: {
      share: 'Bericht teilen',
      hint: 'Eine Seite als PDF',
      forWorkshop: 'Bericht für die Werkstatt',
      title: 'Batteriebericht',
      voltage: 'Spannung',
      lastCheck: 'Letzter geführter Test',
      noCheck: 'Noch kein geführter Test.',
      starts: 'Letzte Starts mit tiefster Spannung',
      noStarts: 'Noch keine Starts erfasst.',
      footnote:
        'Gemessen von einem Sensor an den Batteriepolen. Ladung, Zustand und Lebensdauer sind seine Schätzungen und ersetzen keinen Belastungstest.',
    },
  },
  it: {
    batteryReport: {
      share: 'Condividi un rapporto',
      hint: 'Una pagina in PDF',
      forWorkshop: 'Rapporto per l’officina',
      title: 'Rapporto sulla batteria',
      voltage: 'Tensione',
      lastCheck: 'Ultimo test guidato',
      noCheck: 'Ancora nessun test guidato.',
      starts: 'Ultimi avvii, con la tensione minima',
      noStarts: 'Ancora nessun avvio registrato.',
      footnote:
        'Misurato da un sensore sui poli della batteria. Carica, salute e vita residua sono sue stime e non sostituiscono una prova sotto carico.',
    },
  },
});
