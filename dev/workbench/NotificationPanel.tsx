import type { ReactElement } from 'react';
import type { ScheduledNotification } from '../../src/services/notifications/notificationCenter';
import { restartWith, usePhoneSystem } from '../standIns/surroundings';

export function NotificationPanel(): ReactElement {
  const { tray, scheduled } = usePhoneSystem();
  return (
    <section>
      <h2>Notifications</h2>
      <NotificationList heading="Shown" notifications={tray} open />
      <NotificationList heading="Scheduled" notifications={scheduled} />
    </section>
  );
}

function tap(tapped: ScheduledNotification['target']): void {
  if (usePhoneSystem.getState().appClosed) restartWith({ tapped, appClosed: false });
  else usePhoneSystem.setState({ tapped });
}

interface NotificationListProps {
  heading: string;
  notifications: readonly ScheduledNotification[];
  open?: boolean;
}

function NotificationList({ heading, notifications, open }: NotificationListProps): ReactElement {
  return (
    <details open={open}>
      <summary>
        {heading} ({notifications.length})
      </summary>
      {notifications.map(({ id, at, title, body, target }) => (
        <button key={id + at} className="notification" onClick={() => tap(target)}>
          <b>{title}</b> {body} <small>{new Date(at).toLocaleString()}</small>
        </button>
      ))}
    </details>
  );
}
