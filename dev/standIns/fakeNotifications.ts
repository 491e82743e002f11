import type { NotificationCenter } from '../../src/services/notifications/notificationCenter';
import type { PushGateway } from '../../src/services/notifications/pushGateway';
import { usePhoneSystem } from './surroundings';

const { getState: system, setState: setSystem } = usePhoneSystem;

export const fakePushGateway: PushGateway = {
  register: async () => (system().permission === 'granted' ? 'workbench-push-token' : null),
  async send(_token, title, body, target = { tab: 'status' }) {
    setSystem({
      tray: [{ id: crypto.randomUUID(), at: Date.now(), title, body, target }, ...system().tray],
    });
  },
};

export const fakeNotificationCenter: NotificationCenter = {
  permission: async () => system().permission,
  async requestPermission() {
    if (system().permission === 'undecided') setSystem({ permission: 'granted' });
    return system().permission;
  },
  async scheduled() {
    deliverDue();
    return system().scheduled;
  },
  async schedule(notification) {
    const others = system().scheduled.filter(({ id }) => id !== notification.id);
    setSystem({ scheduled: [...others, notification].sort((a, b) => a.at - b.at) });
  },
  cancel: async (id) =>
    void setSystem({ scheduled: system().scheduled.filter((other) => other.id !== id) }),
  dismiss: async (matches) =>
    void setSystem({ tray: system().tray.filter(({ target }) => !matches(target)) }),
  onTap(listener) {
    const takeTap = (): void => {
      const { tapped } = system();
      if (!tapped) return;
      setSystem({ tapped: null });
      listener(tapped);
    };
    takeTap();
    return usePhoneSystem.subscribe(takeTap);
  },
};

function deliverDue(): void {
  const { scheduled, tray } = system();
  const due = scheduled.filter(({ at }) => at <= Date.now());
  if (due.length > 0) {
    setSystem({ scheduled: scheduled.slice(due.length), tray: [...due.reverse(), ...tray] });
  }
}
setInterval(deliverDue, 1000);
