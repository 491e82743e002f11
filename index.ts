import { registerRootComponent } from 'expo';
import { appFor } from './App';
import { createClient } from './src/data/client';
import { createDeviceServices } from './src/services/deviceServices';
import { requireSecureApiUrl } from './src/services/network/apiUrl';

const services = createDeviceServices(requireSecureApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(appFor(createClient(services)));
