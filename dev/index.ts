import { registerRootComponent } from 'expo';
import { createElement, startTransition } from 'react';
import { createRoot } from 'react-dom/client';
import { appFor } from '../App';
import { createClient } from '../src/data/client';
import { browserServices } from './standIns/browserServices';
import { usePhoneSystem } from './standIns/surroundings';
import { applyTextScale } from './standIns/textSize';
import { Workbench } from './workbench/Workbench';

const { textScale, appClosed } = usePhoneSystem.getState();
if (textScale !== 1) applyTextScale(textScale);

const client = createClient(browserServices);
const App = appFor(client);
browserServices.scheduler.define((expired) => client.background.run(expired));
// The workbench shows the account's sensors while the app is closed, too.
if (appClosed) void client.open();
else registerRootComponent(App);

// The app's own launch goes first.
const workbench = createRoot(document.body.appendChild(document.createElement('div')));
startTransition(() => workbench.render(createElement(Workbench)));
