import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { browserServices } from './standIns/browserServices';
import { Workbench } from './workbench/Workbench';

registerRootComponent(() => createElement(App, { services: browserServices }));

createRoot(document.body.appendChild(document.createElement('div'))).render(
  createElement(Workbench),
);
