import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { browserServices } from './standIns/browserServices';
import { usePhoneSystem } from './standIns/surroundings';
import { applyTextScale } from './standIns/textSize';
import { Workbench } from './workbench/Workbench';

const { textScale } = usePhoneSystem.getState();
if (textScale !== 1) applyTextScale(textScale);

registerRootComponent(() => createElement(App, { services: browserServices }));

createRoot(document.body.appendChild(document.createElement('div'))).render(
  createElement(Workbench),
);
