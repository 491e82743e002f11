import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { appFor } from '../App';
import { createClient } from '../src/data/client';
import { browserServices } from './standIns/browserServices';
import { reportMovedViews } from './standIns/movedViews';
import { usePhoneSystem } from './standIns/surroundings';
import { applyTextScale } from './standIns/textSize';
import { Workbench } from './workbench/Workbench';

function startApp(): void {
  const { textScale, appClosed } = usePhoneSystem.getState();
  if (textScale !== 1) applyTextScale(textScale);
  reportMovedViews();

  const client = createClient(browserServices);
  const App = appFor(client);
  browserServices.scheduler.define((expired) => client.background.run(expired));
  if (!appClosed) registerRootComponent(App);
  void client.open();
}

/** It waits for the app's first screen, and does not slow its launch. */
function startWorkbench(): void {
  if (!usePhoneSystem.getState().appClosed && !document.getElementById('root')!.textContent) {
    requestAnimationFrame(startWorkbench);
    return;
  }
  const workbench = createRoot(document.body.appendChild(document.createElement('div')));
  requestIdleCallback(() => workbench.render(createElement(Workbench)));
}

// Started from the script's top level, the first style sheet takes Chromium a quarter of the launch.
queueMicrotask(startApp);
requestAnimationFrame(startWorkbench);
