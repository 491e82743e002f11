import { DAY_MS } from '../../src/domain/common/time';
import { freshAddress } from '../support/headlessPhone';
import { freshSerial } from '../support/samples';
import type { TestBackend } from '../support/testBackend';
import type { Coverage } from './coverage';
import { Logbook } from './logbook';
import { onlineActions } from './onlineActions';
import { oneOf } from './scene';
import { ACCOUNT_OF_PHONE, type SimAction, type SimStep } from './schedule';
import { SimPhone } from './simPhone';
import { writeActions } from './writeActions';

/** So that there is something to fight over: one paired, shared vehicle with a repeating deadline. */
const OPENING: SimAction[] = ['addVehicle', 'addDeadline', 'pair', 'invite', 'syncAllAtOnce'];

export class World {
  readonly logbook = new Logbook();
  readonly emails = [freshAddress(), freshAddress(), freshAddress()];
  readonly serials = [freshSerial(), freshSerial()];
  phones: SimPhone[];

  constructor(
    readonly backend: TestBackend,
    coverage: Coverage,
    daysOff: readonly number[],
    private readonly passTime: () => void,
  ) {
    this.phones = ACCOUNT_OF_PHONE.map(
      (account, place) =>
        new SimPhone(backend, coverage, this.emails[account], daysOff[place] * DAY_MS),
    );
  }

  async play(steps: readonly SimStep[]): Promise<void> {
    for (const phone of this.phones) await phone.launch();
    const opening = OPENING.map((action): SimStep => ({
      action,
      phone: 0,
      vehicle: 0,
      choice: 1,
      kind: 0,
      fault: 'duplicate',
    }));
    for (const [count, step] of [...opening, ...steps].entries()) {
      this.passTime();
      await this.actionsFor(step, count)[step.action]();
      for (const phone of this.phones) {
        if (phone.storage.killed || !phone.client.session.account) await phone.launch();
      }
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

  async deleteAccountOf(choice: number): Promise<void> {
    const phone = oneOf(this.phones, choice)!;
    await phone.online(() => phone.client.session.deleteAccount());
    this.logbook.deletedAccounts.add(phone.email);
    this.phones = this.phones.filter(({ email }) => email !== phone.email);
    for (const other of this.phones) await other.sync();
  }

  private actionsFor(step: SimStep, count: number): Record<SimAction, () => unknown> {
    const { choice } = step;
    const phone = this.phones[step.phone];
    // By what the schedule made them, since ids are random and a run must repeat.
    const vehicle = oneOf(
      [...phone.replica.state().vehicles.values()].sort((a, b) => a.model.localeCompare(b.model)),
      step.vehicle,
    );
    const scene = { ...step, world: this, phone, vehicle, count };
    const writes = writeActions(scene);
    const syncAfter = (arrange: () => unknown) => () => {
      arrange();
      return phone.sync();
    };

    return {
      ...writes,
      ...onlineActions(scene),
      sync: () => phone.sync(),
      syncUnderFault: syncAfter(() => (phone.nextFault = step.fault)),
      syncAllAtOnce: () => Promise.all(this.phones.map((each) => each.sync())),
      editDuringSync: syncAfter(() => (phone.meanwhile = writes.editVehicle)),
      killDuringSync: syncAfter(() => (phone.storage.changesLeft = choice % 5)),
      killSoon: () => (phone.storage.changesLeft = choice),
      relaunch: () => phone.launch(),
      correctClock: () => (phone.clockOffsetMs = 0),
      fillOrFreeStorage: () => (phone.storage.full = !phone.storage.full),
      openHistory: () => vehicle && phone.attempt(() => phone.replica.watchHistory(vehicle.id)),
      dismissRefusals: () => phone.dismissRefusals(),
      deliverOldRequest: () => oneOf(phone.requests.toReversed(), choice)?.(step.kind % 2 === 0),
    };
  }
}
