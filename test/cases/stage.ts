import { freshSerial, sampleDeadline, sampleReading } from '../support/samples';
import type { TestBackend } from '../support/testBackend';

/** One vehicle with all that a vehicle can have. Every caller uses its ids. */
export async function stage(backend: TestBackend) {
  const [owner, manager, viewer, removed, stranger, colleague] = await Promise.all(
    Array.from({ length: 6 }, () => backend.phone()),
  );
  const id = await owner.addVehicle({ name: 'Secret van' });
  const [ownersDeadline, viewersDeadline, serial] = [
    sampleDeadline({ repeat: 'monthly' }),
    sampleDeadline(),
    freshSerial(),
  ];
  await owner.submit({ type: 'reminder.create', vehicleId: id, data: ownersDeadline });
  await owner.addReadings(id, [sampleReading(Date.now() - 600_000, { socPct: 30 })]);
  await owner.sync();
  await owner.api('pairSensor', { body: { vehicleId: id, serial, kind: 'kit' } });
  for (const guest of [viewer, removed, colleague]) {
    await owner.api('invite', { params: { id }, body: { email: guest.email } });
    await guest.sync();
    await guest.submit({ type: 'invite.accept', vehicleId: id, data: {} });
    if (guest === viewer) {
      await guest.submit({ type: 'reminder.create', vehicleId: id, data: viewersDeadline });
    }
    await guest.sync();
  }
  await owner.api('nameManager', { body: { email: manager.email } });
  await manager.api('acceptFleet', { params: { ownerId: owner.session.profile.id } });
  await owner.api('removeMember', { params: { id, userId: removed.session.profile.id } });
  const { cursor } = await owner.replica.nextUpload(0);
  return {
    id,
    serial,
    ownersDeadline,
    viewersDeadline,
    colleague,
    cursor,
    phones: { owner, manager, viewer, removed, stranger, nobody: undefined },
  };
}
export type Stage = Awaited<ReturnType<typeof stage>>;
