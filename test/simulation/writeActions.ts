import { randomUUID } from 'node:crypto';
import { readingChange } from '../../src/data/sync/sensorChange';
import type { Change, WriteType } from '../../src/protocol/write';
import { WRITE_CASES } from '../cases/allCases';
import type { Stage } from '../cases/stage';
import { encodeFrame } from '../fakes/frames';
import { sampleDeadline, sampleReading } from '../support/samples';
import { oneOf, type Scene } from './scene';

const CHARGES = [90, 45, 15, 52, 70, 30, 49, 55];

/** These have no model in the logbook. They must be answered, and leave all phones in agreement. */
const OTHER_WRITES = WRITE_CASES.filter(([type]) =>
  /^(battery|invite)\.|^alert\.closeDip/.test(type),
);

/** What a user can do with no link. */
export function writeActions({ world, phone, vehicle, choice, kind, count }: Scene) {
  const { logbook, backend } = world;
  const text = `text ${String(count).padStart(3, '0')}`;
  const deadlines = (vehicle?.reminders ?? []).toSorted((a, b) =>
    (a.title + a.dueDate).localeCompare(b.title + b.dueDate),
  );
  const deadline = oneOf(deadlines, choice);
  const seen = deadline && { id: deadline.id, seenOpen: deadline.doneAt === null };
  const alert = oneOf(vehicle?.alerts.filter(({ state }) => state === 'open') ?? [], choice);
  const episode = alert && { type: alert.type, seenAt: alert.lastSeenAt };

  async function save(type: WriteType, data: object | undefined, vehicleId = vehicle?.id) {
    if (!vehicleId || !data) return;
    const change = { type, data, ...(type !== 'profile.edit' && { vehicleId }) } as Change;
    const writeId = await phone.save(change);
    if (writeId) logbook.writes.push({ writeId, phone, change, deadline });
  }

  return {
    addVehicle: () =>
      save('vehicle.create', { name: text, make: text, model: text, type: 'car' }, randomUUID()),
    editVehicle: () => save('vehicle.edit', { [oneOf(['name', 'make', 'group'], choice)!]: text }),
    deleteVehicle: () => save('vehicle.delete', {}),
    addDeadline: () =>
      save(
        'reminder.create',
        sampleDeadline({ title: text, repeat: choice % 2 ? 'yearly' : 'none' }),
      ),
    editDeadline: () => save('reminder.edit', seen && { ...seen, notes: text }),
    completeDeadline: () => save('reminder.complete', seen),
    reopenDeadline: () => save('reminder.reopen', seen),
    deleteDeadline: () => save('reminder.delete', seen),
    async acknowledge() {
      await save('alert.acknowledge', episode);
      if (kind % 2) await save('alert.note', episode && { ...episode, text });
    },
    rename: () => save('profile.edit', { displayName: text }),
    writeSomethingElse() {
      const [type, , data] = oneOf(OTHER_WRITES, kind)!;
      return save(type, data?.({} as Stage) ?? {});
    },

    async read() {
      if (!vehicle) return;
      const { id: vehicleId, sensor } = vehicle;
      const values = { socPct: CHARGES[choice], voltageMv: 12_000 + count };
      const shownAsSaved = sensor
        ? await phone.read(vehicleId, Array(1 + (kind % 2)).fill(encodeFrame(values)))
        : await phone.attempt(() =>
            phone.replica.record(
              readingChange({ vehicleId }, sampleReading(phone.replica.now(), values), 'history'),
            ),
          );
      const inDoubt =
        !shownAsSaved || (sensor !== null && logbook.vehicleOfSerial.get(sensor.id) !== vehicleId);
      logbook.readings.push({
        writeId: String(values.voltageMv),
        phone,
        vehicleId,
        inDoubt,
        reading: sampleReading(backend.now(), values),
      });
    },
  };
}
