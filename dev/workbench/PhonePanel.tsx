import { useState, type ReactElement } from 'react';
import { PHONE_NUMBER } from '../standIns/addresses';
import { fakeScheduler } from '../standIns/fakeScheduler';
import { restartWith, usePhoneSystem } from '../standIns/surroundings';
import { Choice } from './Choice';

const RADIO_TEXTS = {
  notAsked: 'Allow when asked',
  ready: 'Allowed',
  denied: 'Permission denied',
  off: 'Switched off',
  locationOff: 'Location off',
  unsupported: 'Unsupported',
};
const PERMISSION_TEXTS = {
  undecided: 'Allow when asked',
  granted: 'Allowed',
  denied: 'Permission denied',
};

const { setState } = usePhoneSystem;

export function PhonePanel(): ReactElement {
  const system = usePhoneSystem();
  return (
    <section>
      <h2>Phone {PHONE_NUMBER}</h2>
      <div className="fields">
        <Choice
          label="Network"
          texts={{ on: 'Online', off: 'Airplane mode' }}
          value={system.online ? 'on' : 'off'}
          onChange={(network) => setState({ online: network === 'on' })}
        />
        <Choice
          label="Bluetooth"
          texts={RADIO_TEXTS}
          value={system.radio}
          onChange={(radio) => setState({ radio })}
        />
        <Choice
          label="Notifications"
          texts={PERMISSION_TEXTS}
          value={system.permission}
          onChange={(permission) => setState({ permission })}
        />
        <Choice<string>
          label="Text size"
          texts={{ 1: 'Normal', 1.3: 'Large' }}
          value={String(system.textScale)}
          onChange={(scale) => restartWith({ textScale: Number(scale) })}
        />
      </div>
      <AppControls />
      {system.settingsOpened > 0 && (
        <p>The app has opened the system settings. Here, they are the choices above.</p>
      )}
      <a href={`?phone=${PHONE_NUMBER + 1}`} target="_blank" rel="noreferrer">
        Open another phone
      </a>
    </section>
  );
}

function AppControls(): ReactElement {
  const { appClosed, taskScheduled } = usePhoneSystem();
  const [news, setNews] = useState(appClosed ? 'The app is closed.' : '');

  async function runTask(): Promise<void> {
    if (!taskScheduled) return setNews('The app has not scheduled its background task.');
    if (!appClosed) return setNews('Close the app first: a phone runs the task only then.');
    setNews('The background task is running.');
    setNews(`The background task ${(await fakeScheduler.wake()) ? 'succeeded' : 'failed'}.`);
  }
  return (
    <>
      <div className="buttons">
        <button onClick={() => restartWith({ appClosed: !appClosed })}>
          {appClosed ? 'Open the app' : 'Close the app'}
        </button>
        <button onClick={() => void runTask()}>Run the background task</button>
      </div>
      {news && <p>{news}</p>}
    </>
  );
}
