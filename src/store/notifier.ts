import { z } from 'zod';
import { oneAtATime } from '../data/oneAtATime';
import type { AccountStorage } from '../data/storage/accountStorage';
import { alertNews } from '../domain/notifications/alertNews';
import { planNotifications } from '../domain/notifications/planNotifications';
import { alertMessages, plannedMessage } from '../i18n/notificationText';
import type { ScheduledNotification } from '../services/notifications/notificationCenter';
import { useAccountStore } from './accountStore';
import { device } from './device';
import { useNotificationStore } from './notificationStore';
import { currentWording, usePreferenceStore } from './preferenceStore';
import { askForNotifications } from './profileActions';
import { speak, toastIfFails } from './toastStore';

const MEMORY_KEY = 'notified';

/** Changes come in bursts: pages of a sync, frames of a stream. */
const REVIEW_DELAY_MS = 750;

/** What this phone has told its user, so that nothing is told twice. */
const memorySchema = z.object({
  episodes: z.record(z.string(), z.number()),
  deadlines: z.record(z.string(), z.number()),
});
type Memory = z.infer<typeof memorySchema>;

interface NotifierRun {
  storage: AccountStorage;
  unsubscribe: (() => void)[];
  /** Also held here, so that a full disk does not make the phone repeat itself. */
  memory?: Memory;
}

const inTurn = oneAtATime();
let running: NotifierRun | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Keeps the phone's notifications in step with the account's data. */
export function startNotifier(storage: AccountStorage): void {
  const stores = [useAccountStore, usePreferenceStore, useNotificationStore];
  running = { storage, unsubscribe: stores.map((store) => store.subscribe(reviewNotifications)) };
  reviewNotifications();
}

export function stopNotifier(): Promise<void> {
  for (const unsubscribe of running?.unsubscribe ?? []) unsubscribe();
  running = null;
  return inTurn(async () => {
    await holdExactly([]);
    await device().notifications.dismiss(() => true);
  });
}

export function reviewNotifications(): void {
  timer ??= setTimeout(() => {
    timer = undefined;
    toastIfFails(inTurn(async () => running && review(running)));
  }, REVIEW_DELAY_MS);
}

async function review(run: NotifierRun): Promise<void> {
  const { notifications, push, now } = device();
  const remembered = run.memory ?? (await run.storage.read(MEMORY_KEY, memorySchema));
  const { vehicles, profile, hasSynced } = useAccountStore.getState();
  if (!hasSynced) return;

  const wording = currentWording();
  const { news, known } = alertNews(vehicles.values(), profile, remembered?.episodes ?? {});
  const memory: Memory = (run.memory = { episodes: known, deadlines: remembered?.deadlines ?? {} });
  if (news.length > 0) await askForNotifications();
  const permission = await notifications.permission();
  if (permission !== useNotificationStore.getState().permission) {
    useNotificationStore.setState({ permission });
  }

  for (const { title, body, target } of alertMessages(wording, news, { summarise: !remembered })) {
    speak(`${title}. ${body}`);
    if (permission === 'granted') {
      await push.send(useNotificationStore.getState().pushToken, title, body, target);
    }
  }

  if (permission === 'granted') {
    const plan = planNotifications(vehicles.values(), profile, memory.deadlines, now());
    await holdExactly(
      plan.notifications.map((notification) => ({
        id: notification.id,
        at: notification.at,
        ...plannedMessage(wording, notification),
      })),
    );
    await notifications.dismiss(
      ({ vehicleId }) => vehicleId !== undefined && !vehicles.has(vehicleId),
    );
    memory.deadlines = plan.scheduled;
  }
  if (JSON.stringify(memory) !== JSON.stringify(remembered)) {
    await run.storage.writeIfRoom([[MEMORY_KEY, memory]]);
  }
}

async function holdExactly(wanted: readonly ScheduledNotification[]): Promise<void> {
  const { notifications } = device();
  const held = await notifications.scheduled();
  const isAmong = (others: readonly ScheduledNotification[], one: ScheduledNotification): boolean =>
    others.some(
      ({ id, at, title, body }) =>
        id === one.id && at === one.at && title === one.title && body === one.body,
    );
  for (const outdated of held.filter((one) => !isAmong(wanted, one))) {
    await notifications.cancel(outdated.id);
  }
  for (const missing of wanted.filter((one) => !isAmong(held, one))) {
    await notifications.schedule(missing);
  }
}
