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

const { textScale, appClosed } = usePhoneSystem.getState();
if (textScale !== 1) applyTextScale(textScale);
reportMovedViews();

const client = createClient(browserServices);
const App = appFor(client);
browserServices.scheduler.define((expired) => client.background.run(expired));
if (!appClosed) registerRootComponent(App);
void client.open();

// The workbench waits for the app's first screen, and does not slow its launch.
const workbench = createRoot(document.body.appendChild(document.createElement('div')));
requestAnimationFrame(function awaitScreen() {
  if (!appClosed && !document.getElementById('root')!.textContent) {
    requestAnimationFrame(awaitScreen);
  } else {
    requestIdleCallback(() => workbench.render(createElement(Workbench)));
  }
});
