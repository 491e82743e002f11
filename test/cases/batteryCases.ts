import { packReadings } from '../../src/domain/records/readingColumns';
import { sampleReading } from '../support/samples';
import type { ApiCases } from './apiCase';

const faulty = () => sampleReading(Date.now(), { socPct: 10, alternator: 'low', crankMinMv: 9000 });

export const batteryCases: ApiCases = {
  writes: [
    [
      'readings.add',
      'members',
      () => packReadings([sampleReading(Date.now() - 600_000), faulty()]),
    ],
    ['readings.latest', 'members', faulty],
    ['alert.acknowledge', 'members', () => ({ type: 'lowCharge', seenAt: Date.now() })],
    ['alert.closeDip', 'members', () => ({ type: 'alternatorLow' })],
    ['battery.noCharging', 'members'],
    ['battery.replace', 'managers'],
  ],
};
