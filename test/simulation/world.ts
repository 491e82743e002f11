import { randomUUID } from 'node:crypto';
import { readingChange } from '../../src/data/sync/sensorChange';
import { Refusal } from '../../src/domain/common/refusal';
import { DAY_MS } from '../../src/domain/common/time';
import type { VehicleChange, WriteData } from '../../src/protocol/write';
import { freshAddress } from '../support/headlessPhone';
import { sampleDeadline, sampleReading } from '../support/samples';
import type { TestBackend } from '../support/testBackend';
import { Logbook } from './logbook';
import { ACCOUNT_OF_PHONE, type SimAction, type SimStep } from './schedule';
import { SimPhone } from './simPhone';

const CHARGES = [90, 45, 15, 52, 70, 30, 49, 55];

/** So that there is something to fight over: one shared vehicle with a repeating deadline. */
const OPENING: SimAction[] = ['addVehicle', 'addDeadline', 'sync', 'invite', 'syncAllAtOnce'];

const oneOf = <Item>(items: readonly Item[], choice: number): Item | undefined =>
  items[choice % items.length];

export class World {
  readonly logbook = new Logbook();
  readonly emails = [freshAddress(), freshAddress(), freshAddress()];
  readonly phones: SimPhone[];
  private stepCount = 0;

  constructor(
    readonly backend: TestBackend,
    daysOff: readonly number[],
    private readonly passTime: () => void,
  ) {
    this.phones = ACCOUNT_OF_PHONE.map(
      (account, place) => new SimPhone(backend, this.emails[account], daysOff[place] * DAY_MS),
    );
  }

  async play(steps: readonly SimStep[]): Promise<void> {
    for (const phone of this.phones) await phone.launch();
    const opening = OPENING.map((action): SimStep => ({
      action,
      phone: 0,
      vehicle: 0,
      choice: 1,
      fault: 'duplicate',
    }));
    for (const step of [...opening, ...steps]) {
      this.passTime();
      await this.actionsFor(step)[step.action]();
      for (const phone of this.phones) if (phone.storage.killed) await phone.launch();
    }
  }

  /** Ends every fault, and lets each phone upload and then hear of the others' uploads. */
  async settle(): Promise<void> {
    for (const phone of this.phones) {
      phone.storage.full = false;
      await phone.launch();
    }
    for (const phone of [...this.phones, ...this.phones, ...this.phones]) await phone.sync();
    for (const phone of this.phones) await phone.dismissRefusals();
  }

  private actionsFor(step: SimStep): Record<SimAction, () => unknown> {
    const { logbook } = this;
    const { choice } = step;
    const phone = this.phones[step.phone];
    const text = `text ${String(++this.stepCount).padStart(3, '0')}`;
    // By what the schedule made them, since ids are random and a run must repeat.
    const vehicle = oneOf(
      [...phone.replica.state().vehicles.values()].sort((a, b) => a.model.localeCompare(b.model)),
      step.vehicle,
    );
    const deadline = oneOf(
      (vehicle?.reminders ?? []).toSorted((a, b) =>
        (a.title + a.dueDate).localeCompare(b.title + b.dueDate),
      ),
      choice,
    );
    const alert = oneOf(vehicle?.alerts.filter(({ state }) => state === 'open') ?? [], choice);

    async function save<Type extends keyof WriteData>(
      type: Type,
      data: WriteData[Type] | undefined,
      vehicleId = vehicle?.id,
    ) {
      if (!vehicleId || !data) return;
      const change = { type, vehicleId, data } as VehicleChange;
      const writeId = await phone.save((replica) => replica.submit([change]));
      if (writeId) logbook.writes.push({ writeId, phone, change, deadline });
    }
    const editVehicle = () => save('vehicle.edit', choice % 2 ? { name: text } : { make: text });
    const syncAfter = (arrange: () => unknown) => () => {
      arrange();
      return phone.sync();
    };

    return {
      addVehicle: () =>
        save('vehicle.create', { name: text, make: text, model: text, type: 'car' }, randomUUID()),
      editVehicle,
      deleteVehicle: () => save('vehicle.delete', {}),
      addDeadline: () =>
        save(
          'reminder.create',
          sampleDeadline({ title: text, repeat: choice % 2 ? 'yearly' : 'none' }),
        ),
      editDeadline: () => save('reminder.edit', deadline && { id: deadline.id, notes: text }),
      completeDeadline: () => save('reminder.complete', deadline && { id: deadline.id }),
      deleteDeadline: () => save('reminder.delete', deadline && { id: deadline.id }),
      acknowledge: () =>
        save('alert.acknowledge', alert && { type: alert.type, seenAt: alert.lastSeenAt }),
      read: () => vehicle && this.read(phone, vehicle.id, CHARGES[choice]),

      sync: () => phone.sync(),
      syncUnderFault: syncAfter(() => (phone.nextFault = step.fault)),
      syncAllAtOnce: () => Promise.all(this.phones.map((each) => each.sync())),
      editDuringSync: syncAfter(() => (phone.meanwhile = editVehicle)),
      killDuringSync: syncAfter(() => (phone.storage.changesLeft = choice % 5)),
      killSoon: () => (phone.storage.changesLeft = choice),
      relaunch: () => phone.launch(),
      correctClock: () => (phone.clockOffsetMs = 0),
      fillOrFreeStorage: () => (phone.storage.full = !phone.storage.full),
      openHistory: () => vehicle && phone.save((replica) => replica.watchHistory(vehicle.id)),
      dismissRefusals: () => phone.dismissRefusals(),
      deliverOldRequest: () => oneOf(phone.requests.toReversed(), choice)?.(),

      invite: () => vehicle && this.share('inviteToMany', vehicle.id, oneOf(this.emails, choice)!),
      removeMember: () =>
        vehicle && this.share('revokeInvites', vehicle.id, oneOf(this.emails, choice)!),
    };
  }

  private async read(phone: SimPhone, vehicleId: string, socPct: number): Promise<void> {
    const saved = await phone.save((replica) =>
      replica.record(
        readingChange({ vehicleId }, sampleReading(replica.now(), { socPct }), 'history'),
      ),
    );
    if (!saved) return;
    const batch = phone.replica
      .state()
      .unsent.findLast(({ write }) => write.vehicleId === vehicleId)!;
    this.logbook.readings.push({
      writeId: batch.write.id,
      phone,
      vehicleId,
      reading: sampleReading(this.backend.now(), { socPct }),
    });
  }

  /** The owner does this from a phone with a good link. */
  private async share(
    call: 'inviteToMany' | 'revokeInvites',
    vehicleId: string,
    email: string,
  ): Promise<void> {
    const { invited, everRemoved } = this.logbook;
    const owner = await this.backend.phone(
      this.logbook.accepted('vehicle.create', vehicleId)[0].email,
    );
    try {
      await owner.api(call, { body: { email, vehicleIds: [vehicleId] } });
    } catch (error) {
      if (error instanceof Refusal && ['noAccess', 'ownAddress'].includes(error.reason)) return;
      throw error;
    }
    const key = `${vehicleId} ${email}`;
    if (call === 'inviteToMany') invited.add(key);
    else if (invited.delete(key)) everRemoved.add(key);
  }
}
