import type { Profile } from '../domain/records/profile';
import type { ApiClient } from './api/apiClient';
import type { ClientContext } from './clientContext';
import { Notifier } from './notifier/notifier';
import { PhoneProfile } from './notifier/phoneProfile';
import { LiveReading } from './sensor/liveReading';
import { Sensors } from './sensor/sensors';
import { YardRounds } from './sensor/yardRounds';
import { Replica } from './sync/replica';
import { SyncLoop } from './sync/syncLoop';
import { DepotWatch } from './watch/depotWatch';

/** What every part of a signed-in client works with. */
export interface AccountContext extends ClientContext {
  api: ApiClient;
  replica: Replica;
  sync: SyncLoop;
}

/** All that lives from a sign-in to its sign-out, and no longer. */
export interface OpenAccount extends AccountContext {
  sensors: Sensors;
  live: LiveReading;
  yard: YardRounds;
  phoneProfile: PhoneProfile;
  notifier: Notifier;
  depotWatch: DepotWatch;
  /** What happens each time that the app comes to the front. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}

export async function openAccount(
  client: ClientContext,
  api: ApiClient,
  profile: Profile,
): Promise<OpenAccount> {
  const replica = await Replica.open(client.services, profile);
  const publish = (): void => client.stores.account.setState(replica.state());
  replica.changes.add(publish);
  publish();

  const sync = new SyncLoop({ ...client, api, replica });
  const context = { ...client, api, replica, sync };
  const sensors = new Sensors(context);
  const live = new LiveReading(context, sensors);
  const yard = new YardRounds(context, sensors);
  const phoneProfile = new PhoneProfile(context);
  const notifier = new Notifier(context, phoneProfile);
  const depotWatch = new DepotWatch(context, yard, phoneProfile);
  await depotWatch.resume();

  return {
    ...context,
    sensors,
    live,
    yard,
    phoneProfile,
    notifier,
    depotWatch,
    async refresh() {
      const synced = sync.now();
      // Reading waits for the link only while the phone does not know its vehicles yet.
      if (!replica.state().hasSynced) await synced;
      await Promise.all([synced.then(() => phoneProfile.describe()), yard.readNearbyQuietly()]);
    },
    async close() {
      depotWatch.close();
      sync.close();
      live.stop();
      yard.close();
      sensors.turns.stop();
      await Promise.allSettled([replica.close(), notifier.close()]);
    },
  };
}
