import type { TableShape } from '../spreadsheet/table';

/** Columns whose heading is the deadline's title, and whose cells are its date. */
export const NAMED_DEADLINES = ['inspection', 'insurance', 'service'] as const;

const due = (title: string): string[] => [
  `${title} due`,
  `${title} date`,
  `${title} due date`,
  `next ${title}`,
];

const HEADINGS = {
  name: ['vehicle', 'vehicle name', 'fahrzeug', 'nome', 'veicolo'],
  type: ['vehicle type', 'typ', 'fahrzeugtyp', 'tipo'],
  plate: ['number plate', 'licence plate', 'license plate', 'registration', 'kennzeichen', 'targa'],
  make: ['brand', 'manufacturer', 'marke', 'hersteller', 'marca'],
  model: ['modell', 'modello'],
  year: ['model year', 'baujahr', 'jahr', 'anno'],
  startStop: ['start and stop', 'start-stopp'],
  capacityAh: [
    'capacity',
    'battery capacity',
    'battery capacity (Ah)',
    'Ah',
    'Kapazität',
    'Kapazität (Ah)',
    'capacità',
    'capacità (Ah)',
  ],
  sensorId: [
    'sensor',
    'serial',
    'sensor serial',
    'serial number',
    'sensor serial number',
    'Seriennummer',
    'sensore',
  ],
  title: ['deadline', 'deadline title', 'reminder', 'reminder title', 'Termin', 'scadenza'],
  dueDate: ['due', ...due('deadline'), 'reminder date', 'fällig am', 'data di scadenza'],
  notifyDaysBefore: [],
  repeat: ['Wiederholung', 'ripetizione'],
  inspection: [...due('inspection'), 'MOT', 'HU', 'TÜV', 'Hauptuntersuchung', 'revisione'],
  insurance: [...due('insurance'), 'Versicherung', 'assicurazione'],
  service: [...due('service'), 'Wartung', 'tagliando'],
};

export type FleetColumn = keyof typeof HEADINGS;

export const FLEET_SHAPE: TableShape<FleetColumn> = {
  headings: HEADINGS,
  required: [['name', 'type'], ['name'], ['plate']],
  maxRows: 10_000,
};

/** The titles that deadlines get when the file gives only a date. */
export type DeadlineTitles = Record<(typeof NAMED_DEADLINES)[number] | 'title', string>;

/** Why a row cannot be imported. */
export type RowFault =
  | { code: 'startStop' | 'shifted' | 'severalMatch' | 'notOwner' | 'otherSensorPaired' }
  | { code: 'missing'; column: FleetColumn }
  | { code: 'invalid' | 'ambiguousDate'; column: FleetColumn; value: string }
  | { code: 'repeatsRow'; row: number }
  | { code: 'serialInUse'; name: string };
