import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Change } from '../../src/protocol/write';
import { sampleDeadline } from '../support/samples';
import { backendForSuite, rawCall, rawWrite } from '../support/serverSuite';

const MIDSUMMER_2027 = Date.UTC(2027, 5, 21);
const backend = await backendForSuite({ now: () => MIDSUMMER_2027 });
const phone = await backend.phone();
const vehicleId = await phone.addVehicle();
await phone.sync();

const text = (length: number) => 'x'.repeat(length);

test.each<[string, string, unknown[], unknown[]]>([
  [
    'vehicle',
    'name',
    [text(1), text(40), '🚚'.repeat(40), ` ${text(40)} `],
    ['', ' ', text(41), null, 'a\0', 'half\ud83d'],
  ],
  ['vehicle', 'type', ['car', 'truck', 'camper', 'bus'], ['van', null]],
  ['vehicle', 'year', [1950, 2028, null], [1949, 2029, 2000.5, '2000']],
  ['vehicle', 'capacityAh', [10, 250, null], [9, 251, 0]],
  ['vehicle', 'startStop', [false], [true, null]],
  ['vehicle', 'make', ['', text(60)], [text(61)]],
  ['vehicle', 'plate', ['', text(20)], [text(21)]],
  ['vehicle', 'expectedSerial', ['ab-1', text(32)], ['ab1', text(33), 'ab 12']],
  ['reminder', 'title', [text(1), text(60)], ['', text(61)]],
  ['reminder', 'notifyDaysBefore', [0, 30], [-1, 31, null]],
  ['reminder', 'notes', ['', text(500)], [text(501)]],
  ['reminder', 'repeat', ['none', 'monthly', 'yearly'], ['weekly']],
  [
    'reminder',
    'dueDate',
    ['2028-02-29', '1970-01-01', '2199-12-31'],
    ['2027-02-29', '1969-12-31', '2200-01-01', '2027-01-31T00:00:00Z'],
  ],
])(
  "a %s's %s has the same edges on the phone and on the server",
  async (record, field, allowed, refused) => {
    for (const value of [...allowed, ...refused]) {
      const write =
        record === 'vehicle'
          ? rawWrite('vehicle.create', randomUUID(), { name: 'Van', type: 'car', [field]: value })
          : rawWrite('reminder.create', vehicleId, { ...sampleDeadline(), [field]: value });
      const onPhone = await phone.submit(write as Change).then(
        () => undefined,
        ({ reason }) => reason,
      );
      const { body } = await rawCall(backend, 'POST /sync', {
        token: phone.session.token,
        body: { writes: [write] },
      });

      const expected = allowed.includes(value) ? undefined : 'invalid';
      expect([onPhone, body.results[0].reason], JSON.stringify(value)).toEqual([
        expected,
        expected,
      ]);
      if (expected) expect(body.results[0].message).toContain(field);
    }
  },
);
