import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { appFor } from '../App';
import { createClient } from '../src/data/client';
import { browserServices } from './standIns/browserServices';
import { usePhoneSystem } from './standIns/surroundings';
import { applyTextScale } from './standIns/textSize';
import { Workbench } from './workbench/Workbench';

const { textScale } = usePhoneSystem.getState();
if (textScale !== 1) applyTextScale(textScale);

registerRootComponent(appFor(createClient(browserServices)));

createRoot(document.body.appendChild(document.createElement('div'))).render(
  createElement(Workbench),
);
