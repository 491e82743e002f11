import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './src/services/deviceServices';
import { requireSecureApiUrl } from './src/services/network/apiUrl';

const services = createDeviceServices(requireSecureApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
