import { changedFields } from '../../domain/common/fieldEdits';
import type { ProfileEdit } from '../../domain/records/profile';
import type { NotificationPermission } from '../../services/notifications/notificationCenter';
import type { AccountContext } from '../openAccount';

export interface NotificationState {
  permission: NotificationPermission;
  /** The system's permission prompt, in this launch. */
  prompt: 'notShown' | 'showing' | 'shown';
  pushToken: string | null;
}

export const NOT_ASKED: NotificationState = {
  permission: 'undecided',
  prompt: 'notShown',
  pushToken: null,
};

/** What the server must know of this phone to reach its user, and the permission for that. */
export class PhoneProfile {
  constructor(private readonly context: AccountContext) {}

  /** Keeps the profile's language, time zone and push tokens in step with this phone. */
  async describe(): Promise<void> {
    const { services, stores, sync, wording } = this.context;
    const pushToken = await services.push.register();
    stores.notifications.setState({ pushToken });
    const { profile, link } = stores.account.getState();
    const data: ProfileEdit = {
      ...changedFields<ProfileEdit>(profile, {
        language: wording().language,
        utcOffsetMinutes: -new Date(services.now()).getTimezoneOffset(),
      }),
      ...(pushToken && !profile.pushTokens.includes(pushToken) && { pushToken }),
    };
    if (link === 'online' && Object.keys(data).length > 0) {
      await sync.save([{ type: 'profile.edit', data }]);
    }
  }

  /** Call where notifications first matter. Unless the user `insists`, it asks once a launch at most. */
  async askForNotifications({ insists = false } = {}): Promise<void> {
    const {
      services: { notifications },
      stores,
    } = this.context;
    const { getState, setState } = stores.notifications;
    if ((await notifications.permission()) !== 'undecided') return;
    if (!stores.account.getState().inForeground) return;
    if (getState().prompt !== 'notShown' && !insists) return;
    setState({ prompt: 'showing' });
    const answer = notifications.requestPermission().finally(() => setState({ prompt: 'shown' }));
    setState({ permission: await answer });
    await this.describe();
  }
}
