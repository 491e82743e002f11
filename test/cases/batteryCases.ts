import { packReadings } from '../../src/domain/records/readingColumns';
import { SOUND_CHECK } from '../fakes/simulatedVehicle';
import { sampleReading } from '../support/samples';
import type { ApiCases } from './apiCase';

export const WARRANTY_TITLE = 'Warranty';

const faulty = () => sampleReading(Date.now(), { socPct: 10, alternator: 'low', crankMinMv: 9000 });

export const batteryCases: ApiCases = {
  writes: [
    [
      'readings.add',
      'members',
      () => packReadings([sampleReading(Date.now() - 600_000), faulty()]),
    ],
    ['readings.latest', 'members', () => ({ ...faulty(), signs: ['engineByte'] })],
    ['alert.acknowledge', 'members', () => ({ type: 'lowCharge', seenAt: Date.now() })],
    ['alert.closeDip', 'members', () => ({ type: 'alternatorLow' })],
    ['battery.noCharging', 'members'],
    ['alert.note', 'members', () => ({ type: 'weakBattery', seenAt: 1, text: 'Tested' }), 404],
    ['battery.engineOff', 'members'],
    ['battery.smartAlternator', 'managers', () => ({ fitted: true })],
    ['battery.replace', 'managers', () => ({ follows: 0 })],
    [
      'battery.edit',
      'managers',
      () => ({
        model: 'AGM 70',
        fittedOn: '2026-03-01',
        warrantyUntil: '2090-03-01',
        warrantyTitle: WARRANTY_TITLE,
      }),
    ],
    ['battery.park', 'members', () => ({ until: '2090-01-31', lookInDays: 14 })],
    ['battery.unpark', 'members'],
    ['battery.check', 'members', () => SOUND_CHECK],
  ],
};
