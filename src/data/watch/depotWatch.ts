import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../domain/common/time';
import { MOST_WATCHED_OWNERS } from '../../protocol/routes/watchEndpoints';
import type { PhoneProfile } from '../notifier/phoneProfile';
import type { AccountContext } from '../openAccount';
import type { YardRounds } from '../sensor/yardRounds';
import type { DepotState } from './watchState';

const WATCH_KEY = 'depotWatch';
const storedWatchSchema = z.object({ everyMinutes: z.number() });

/** It looks at the clock this often, since one long timer would not survive a phone's sleep. */
const TICK_MS = 10 * SECOND_MS;
const RETRY_AFTER_MS = MINUTE_MS;

/** Repeats Read all nearby while the app is on screen, and tells the server of each round. */
export class DepotWatch {
  private ticker: ReturnType<typeof setInterval> | undefined;
  private busy = false;
  private unreported = false;

  constructor(
    private readonly context: AccountContext,
    private readonly yard: YardRounds,
    private readonly phoneProfile: PhoneProfile,
  ) {}

  /** Carries on with a watch that was on when the app last ran. */
  async resume(): Promise<void> {
    const stored = await this.context.replica.storage.read(WATCH_KEY, storedWatchSchema);
    if (stored) this.begin(stored.everyMinutes);
  }

  async start(everyMinutes: number): Promise<void> {
    await this.context.replica.storage.write([[WATCH_KEY, { everyMinutes }]]);
    this.begin(everyMinutes);
    void this.phoneProfile.report();
    this.tick();
  }

  async stop(): Promise<void> {
    await this.context.replica.storage.remove([WATCH_KEY]);
    this.close();
    this.yard.cancel();
    void this.phoneProfile.report();
  }

  close(): void {
    clearInterval(this.ticker);
    this.context.stores.watch.setState({ depot: null });
    this.context.stores.preferences.setState({ dimmed: false });
  }

  /** Starts a round if one is due. */
  tick(): void {
    if (this.busy) return;
    this.busy = true;
    this.context.detach(this.takeStep().finally(() => (this.busy = false)));
  }

  private get state(): DepotState | null {
    return this.context.stores.watch.getState().depot;
  }

  private begin(everyMinutes: number): void {
    clearInterval(this.ticker);
    this.ticker = setInterval(() => this.tick(), TICK_MS);
    this.context.stores.preferences.setState({ dimmed: true });
    this.context.stores.watch.setState({
      depot: { everyMinutes, lastRound: null, nextRoundAt: this.context.services.now() },
    });
  }

  private async takeStep(): Promise<void> {
    const { services, stores } = this.context;
    const { inForeground, hasSynced } = stores.account.getState();
    if (!this.state || !inForeground || !hasSynced) return;
    const waitMs = this.state.nextRoundAt - services.now();
    const clockWentBack = waitMs > this.state.everyMinutes * MINUTE_MS;
    if (waitMs <= 0 || clockWentBack) await this.makeRound();
    if (this.unreported && stores.account.getState().link === 'online') await this.report();
  }

  private async makeRound(): Promise<void> {
    const { services, stores } = this.context;
    const startedAt = services.now();
    await this.yard.start();
    if (!this.state) return;
    const { failure, outcomes } = stores.yard.getState();
    const results = [...outcomes.values()];
    const read = results.filter((result) => result === 'read').length;
    const whole = failure === null && !results.includes('cancelled');
    const times = whole
      ? {
          lastRound: { at: services.now(), read, wanted: results.length },
          nextRoundAt: startedAt + this.state.everyMinutes * MINUTE_MS,
        }
      : { nextRoundAt: services.now() + RETRY_AFTER_MS };
    stores.watch.setState({ depot: { ...this.state, ...times } });
    this.unreported ||= whole;
  }

  private async report(): Promise<void> {
    const { stores } = this.context;
    const { vehicles } = stores.account.getState();
    const oneOfEachOwner = new Map<string, string>();
    for (const [id, outcome] of stores.yard.getState().outcomes) {
      const ownerId = vehicles.get(id)?.ownerId;
      if (ownerId && (outcome === 'read' || !oneOfEachOwner.has(ownerId))) {
        oneOfEachOwner.set(ownerId, id);
      }
    }
    const vehicleIds = [...oneOfEachOwner.values()].slice(0, MOST_WATCHED_OWNERS);
    this.unreported = !(await this.phoneProfile.reportRound(vehicleIds));
  }
}
