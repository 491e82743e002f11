import { changedFields } from '../../domain/common/fieldEdits';
import { utcOffsetMinutesAt } from '../../domain/common/time';
import { timeZoneSchema, type ProfileEdit } from '../../domain/records/profile';
import type { NotificationPermission } from '../../services/notifications/notificationCenter';
import { failureOf } from '../failureOf';
import { oneAtATime } from '../oneAtATime';
import type { AccountContext } from '../openAccount';

export interface NotificationState {
  /** Null until the system has said. */
  permission: NotificationPermission | null;
  /** The system's permission prompt, in this launch. */
  prompt: 'notShown' | 'showing' | 'shown';
  pushToken: string | null;
}

export const NOT_ASKED: NotificationState = {
  permission: null,
  prompt: 'notShown',
  pushToken: null,
};

/** What the server must know of this phone to reach its user, and the permission for that. */
export class PhoneProfile {
  private reported = '';
  private readonly inTurn = oneAtATime();

  constructor(private readonly context: AccountContext) {}

  /** Keeps the profile's time zone, push tokens and unchosen language in step with this phone. */
  async describe(): Promise<void> {
    const { services, stores, sync, wording } = this.context;
    const pushToken = await services.push.register();
    stores.notifications.setState({ pushToken });
    const { profile, link } = stores.account.getState();
    const data: ProfileEdit = {
      ...changedFields<ProfileEdit>(profile, {
        language: profile.languageChosen ? undefined : wording().language,
        timeZone:
          timeZoneSchema.safeParse(Intl.DateTimeFormat().resolvedOptions().timeZone).data ?? null,
        utcOffsetMinutes: utcOffsetMinutesAt(services.now()),
      }),
      ...(pushToken && !profile.pushTokens.includes(pushToken) && { pushToken }),
    };
    // A choice that this phone holds counts until the account has heard of any.
    if (stores.preferences.getState().language !== 'phone' && !profile.editedAt.languageChosen) {
      Object.assign(data, this.languageChoice());
    }
    if (link === 'online' && Object.keys(data).length > 0) {
      await sync.save([{ type: 'profile.edit', data }]);
    }
  }

  /** Call after a choice in Settings, which alone changes the language of mail once it is chosen. */
  saveLanguageChoice(): Promise<void> {
    return this.context.sync.save([{ type: 'profile.edit', data: this.languageChoice() }]);
  }

  /**
   * Tells the server whether this phone will notify, if that has changed, so that mail can step in.
   * It never rejects: the next call tries again.
   */
  report(): Promise<unknown> {
    const { api, services, stores } = this.context;
    return this.inTurn(async () => {
      const body = {
        notifies: (await services.notifications.permission()) === 'granted',
        pushToken: stores.notifications.getState().pushToken,
        onDepotWatch: stores.watch.getState().depot !== null,
      };
      const description = JSON.stringify(body);
      if (description === this.reported || stores.account.getState().link !== 'online') return;
      await api('describePhone', { body }).catch((error: unknown) => {
        if (failureOf(error) !== 'updateServer') throw error;
      });
      this.reported = description;
    }).catch(failureOf);
  }

  /** False if the server did not hear it. In turn, so that it never follows the end of the watch. */
  reportRound(vehicleIds: string[]): Promise<boolean> {
    const { api, stores } = this.context;
    return this.inTurn(async () => {
      const { depot } = stores.watch.getState();
      this.reported = '';
      if (depot) {
        await api('reportRound', { body: { everyMinutes: depot.everyMinutes, vehicleIds } });
      }
    }).then(
      () => true,
      (error: unknown) => failureOf(error) === 'updateServer',
    );
  }

  /** Call where notifications first matter. Unless the user `insists`, it asks once a launch at most. */
  async askForNotifications({ insists = false } = {}): Promise<void> {
    const {
      services: { notifications },
      stores,
    } = this.context;
    const { getState, setState } = stores.notifications;
    if ((await notifications.permission()) !== 'undecided') return;
    // On depot watch nobody is there to answer, and the prompt would stop the rounds.
    if (!stores.account.getState().inForeground || stores.watch.getState().depot) return;
    if (getState().prompt !== 'notShown' && !insists) return;
    setState({ prompt: 'showing' });
    const answer = notifications.requestPermission().finally(() => setState({ prompt: 'shown' }));
    setState({ permission: await answer });
    await this.describe();
  }

  private languageChoice(): ProfileEdit {
    const { stores, wording } = this.context;
    const languageChosen = stores.preferences.getState().language !== 'phone';
    return { language: wording().language, languageChosen };
  }
}
