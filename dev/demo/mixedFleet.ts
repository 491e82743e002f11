import { calendarDateOf, plusDays } from '../../src/domain/common/calendarDate';
import { wordingFor } from '../../src/i18n/wording';
import { SOUND_CHECK } from '../../test/fakes/simulatedVehicle';
import type { DemoVehicle } from './demoVehicle';

const daily = { days: 90, systemVolts: 12, drainPctPerDay: 0.8, drivenEveryDays: 1 } as const;

const inDays = (days: number): string => plusDays(calendarDateOf(Date.now()), days);
const { warrantyTitle } = wordingFor('en').record;

/** Between them, these show every verdict, a check, a parking plan, a charger and a record. */
export const MIXED_FLEET: DemoVehicle[] = [
  {
    fields: {
      name: 'Family car',
      type: 'car',
      make: 'Toyota',
      model: 'Corolla',
      year: 2014,
      capacityAh: 60,
      plate: 'EK 482 LM',
    },
    serial: 'CL-1A2B3C01',
    doings: [
      [80, 'battery.check', SOUND_CHECK],
      [
        12,
        'battery.check',
        { ...SOUND_CHECK, restMv: 12_670, crankMv: 9870, idleMv: 14_310, loadMv: 14_020 },
      ],
      [
        0,
        'battery.edit',
        { fittedOn: inDays(-900), model: 'L2 540 A', warrantyUntil: inDays(-170), warrantyTitle },
      ],
    ],
    story: { ...daily, healthPct: 88 },
    deadlines: [
      { title: 'Inspection', inDays: 5, repeat: 'yearly' },
      { title: 'Insurance', inDays: 74, repeat: 'yearly' },
      { title: 'Check tyre pressure', inDays: 19, repeat: 'monthly' },
    ],
  },
  {
    fields: {
      name: 'Holiday camper',
      type: 'camper',
      make: 'Fiat',
      model: 'Ducato',
      year: 2016,
      capacityAh: 110,
      plate: 'FC 107 RT',
    },
    serial: 'CL-1A2B3C02',
    doings: [[0, 'battery.park', { until: inDays(14), lookInDays: null }]],
    story: { ...daily, healthPct: 76, drainPctPerDay: 1.3, drivenEveryDays: 6, parkedDays: 28 },
    deadlines: [{ title: 'Gas system test', inDays: 96, repeat: 'none' }],
  },
  {
    fields: {
      name: 'Old pickup',
      type: 'car',
      make: 'Ford',
      model: 'Ranger',
      year: 2006,
      capacityAh: 80,
      plate: 'DA 930 PX',
    },
    serial: 'CL-1A2B3C03',
    doings: [
      [0, 'alert.note', { type: 'weakBattery', seenAt: Date.now(), text: 'New battery ordered' }],
    ],
    story: { ...daily, healthPct: 38, drainPctPerDay: 3.3, drivenEveryDays: 2, parkedDays: 22 },
    deadlines: [{ title: 'Oil change', inDays: -4, repeat: 'none' }],
  },
  {
    fields: {
      name: 'Delivery van',
      type: 'car',
      make: 'Ford',
      model: 'Transit',
      year: 2013,
      capacityAh: 80,
      plate: 'ES 215 GH',
    },
    serial: 'CL-1A2B3C04',
    doings: [
      [60, 'battery.check', SOUND_CHECK],
      [1, 'battery.check', { ...SOUND_CHECK, crankMv: 9540, idleMv: 12_860, loadMv: 12_410 }],
    ],
    story: { ...daily, healthPct: 71, failingDays: 3 },
    deadlines: [],
  },
  {
    fields: {
      name: 'School bus',
      type: 'bus',
      make: 'Iveco',
      model: 'Crossway',
      year: 2018,
      capacityAh: 225,
      plate: 'FP 664 ZB',
    },
    serial: 'CL-1A2B3C05',
    story: { ...daily, systemVolts: 24, healthPct: 93, drainPctPerDay: 0.3 },
    deadlines: [{ title: 'Inspection', inDays: 41, repeat: 'yearly' }],
  },
  {
    fields: {
      name: 'Tipper truck',
      type: 'truck',
      make: 'MAN',
      model: 'TGS',
      year: 2015,
      capacityAh: 175,
      plate: 'EZ 358 NC',
    },
    serial: 'CL-1A2B3C06',
    story: { ...daily, systemVolts: 24, healthPct: 64, drainPctPerDay: 0.3, unreadDays: 19 },
    deadlines: [],
    fault: 'outOfRange',
  },
  {
    fields: {
      name: 'Weekend roadster',
      type: 'car',
      make: 'Mazda',
      model: 'MX-5',
      year: 2009,
      capacityAh: 45,
      plate: 'DV 771 KS',
    },
    serial: 'CL-1A2B3C07',
    doings: [
      [52, 'battery.replace', {}],
      [
        0,
        'battery.edit',
        { fittedOn: inDays(-52), model: 'B24 400 A', warrantyUntil: inDays(678), warrantyTitle },
      ],
    ],
    story: {
      ...daily,
      healthPct: 98,
      drivenEveryDays: 14,
      parkedDays: 30,
      replacedDaysAgo: 52,
      onCharger: true,
    },
    deadlines: [],
  },
];
