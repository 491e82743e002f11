import './workbench.css';
import { useState, type ReactElement } from 'react';
import { useAccountStore } from '../../src/store/clientStore';
import { MailPanel, useMail } from './MailPanel';
import { NotificationPanel } from './NotificationPanel';
import { PhonePanel } from './PhonePanel';
import { SensorPanel } from './SensorPanel';
import { StartPanel } from './StartPanel';

/** Everything around the phone. On a narrow window it folds into a tab at the top. */
export function Workbench(): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const signedIn = useAccountStore(({ phase }) => phase === 'signedIn');
  const { mails, freshCode } = useMail();
  const invitation = freshCode ? `Mailed code: ${freshCode}` : 'Workbench: demo sign-in';

  return (
    <aside id="workbench" aria-label="Workbench" className={unfolded ? 'unfolded' : ''}>
      <button
        className={signedIn && !unfolded ? 'handle' : 'handle inviting'}
        aria-expanded={unfolded}
        onClick={() => setUnfolded(!unfolded)}
      >
        {unfolded ? 'Back to the phone' : signedIn ? 'Workbench' : invitation}
      </button>
      <div className="panels">
        <StartPanel onSignedIn={() => setUnfolded(false)} />
        {signedIn && <SensorPanel />}
        <MailPanel mails={mails} />
        <PhonePanel />
        <NotificationPanel />
      </div>
    </aside>
  );
}
