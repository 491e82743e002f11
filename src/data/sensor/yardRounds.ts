import type { Failure } from '../../domain/common/failure';
import { SECOND_MS } from '../../domain/common/time';
import { HISTORY_SLOT_MS } from '../../domain/readings/keepReadings';
import type { Vehicle } from '../../domain/records/vehicle';
import { isListenedFor } from '../../domain/yard/yardVehicles';
import { failureOf } from '../failureOf';
import type { AccountContext } from '../openAccount';
import { readYard, type PairingObstacle, type YardOutcome, type YardRound } from './readYard';
import type { Sensors } from './sensors';

/** A sensor advertises at least once a second, so this hears each several times over. */
const YARD_SCAN_MS = 5 * SECOND_MS;
const QUIET_SCAN_MS = 3 * SECOND_MS;
const QUIET_READS = 3;

export interface YardState {
  phase: 'scanning' | 'reading' | 'finished';
  heard: number;
  visited: number;
  readingId: string | null;
  outcomes: ReadonlyMap<string, YardOutcome>;
  failure: Failure | null;
}

export const ROUND_BEGUN: YardState = {
  phase: 'scanning',
  heard: 0,
  visited: 0,
  readingId: null,
  outcomes: new Map(),
  failure: null,
};

/** Reading many sensors in turn: Read all nearby, and the quiet read when the app opens. */
export class YardRounds {
  private turn: AbortController | undefined;

  constructor(
    private readonly context: AccountContext,
    private readonly sensors: Sensors,
  ) {}

  /** Reads every sensor nearby or, with `onlyRest`, those that the last round did not read. */
  async start({ onlyRest = false } = {}): Promise<void> {
    const { stores, sync } = this.context;
    const outcomes = new Map(onlyRest ? stores.yard.getState().outcomes : []);
    const vehicles = this.vehiclesToListenFor().filter(({ id }) => outcomes.get(id) !== 'read');
    for (const { id } of vehicles) outcomes.set(id, outcomes.get(id) ?? 'cancelled');

    const turn = (this.turn = new AbortController());
    const show = (state: Partial<YardState>): void => {
      if (turn === this.turn) stores.yard.setState(state);
    };
    let visited = 0;
    show(ROUND_BEGUN);
    const failure = await this.read(turn, {
      vehicles,
      scanMs: YARD_SCAN_MS,
      onHeard: (heard) => show({ heard }),
      onReading: (readingId) => show({ phase: 'reading', readingId, visited: ++visited }),
      onOutcome(ids, outcome) {
        if (outcome !== 'cancelled') ids.forEach((id) => outcomes.set(id, outcome));
      },
    });
    show({ phase: 'finished', outcomes, failure });
    void sync.now();
  }

  cancel(): void {
    this.turn?.abort();
  }

  close(): void {
    this.cancel();
    this.turn = undefined;
    this.context.stores.yard.setState(ROUND_BEGUN);
  }

  /** Reads the nearest few sensors when the app opens. */
  async readNearbyQuietly(): Promise<void> {
    if (await this.readUnasked(new AbortController(), { most: QUIET_READS })) {
      await this.context.sync.now();
    }
  }

  /** It never prompts, and gives way to the user. Resolves with how many sensors it read. */
  async readUnasked(
    turn: AbortController,
    limit: Pick<YardRound, 'most' | 'lastCall'>,
  ): Promise<number> {
    const { replica, services } = this.context;
    if (!(await services.sensorLink.isPermitted())) return 0;
    const vehicles = this.vehiclesToListenFor().filter(
      ({ battery }) => replica.now() - (battery.latest?.takenAt ?? 0) >= HISTORY_SLOT_MS,
    );
    if (vehicles.length === 0 || !this.sensors.turns.idle) return 0;
    let count = 0;
    const onOutcome: YardRound['onOutcome'] = (_, outcome) => (count += Number(outcome === 'read'));
    // Nobody asked for this reading, so nobody is told that Bluetooth is off.
    await this.read(turn, { ...limit, vehicles, scanMs: QUIET_SCAN_MS, onOutcome });
    return count;
  }

  private vehiclesToListenFor(): Vehicle[] {
    const { vehicles, profile } = this.context.replica.state();
    return [...vehicles.values()].filter((vehicle) => isListenedFor(vehicle, profile));
  }

  private read(
    turn: AbortController,
    round: Omit<YardRound, 'link' | 'signal' | 'connectionTo' | 'pairExpected'>,
  ): Promise<Failure | null> {
    const { sensors } = this;
    const job = (signal: AbortSignal): Promise<void> =>
      readYard({
        ...round,
        signal,
        link: this.context.services.sensorLink,
        connectionTo: (vehicleId, serial) => sensors.connectionTo(vehicleId, serial),
        pairExpected: pairingsOfOneRound(sensors),
      });
    return sensors.turns.take(job, turn).then(() => null, failureOf);
  }
}

/** Once the server has failed one pairing, the others of that round do not wait for it in turn. */
function pairingsOfOneRound(sensors: Sensors): YardRound['pairExpected'] {
  let serverTrouble: PairingObstacle | null = null;
  function obstacleOf(error: unknown): PairingObstacle {
    const failure = failureOf(error);
    if (failure === 'sensorTaken' || failure === 'sensorOnOwnVehicle') return 'sensorTaken';
    if (failure === 'noAccess' || failure === 'ownerOnly') return 'pairingFailed';
    return (serverTrouble = failure === 'offline' ? 'pairingNeedsLink' : 'pairingFailed');
  }
  return async ({ id }, sensor) =>
    serverTrouble ?? sensors.pair(id, sensor, 'kit').then(() => null, obstacleOf);
}
