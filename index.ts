import { registerRootComponent } from 'expo';
import { appFor } from './App';
import { createClient } from './src/data/client';
import { createDeviceServices } from './src/services/deviceServices';
import { requireSecureApiUrl } from './src/services/network/apiUrl';

const services = createDeviceServices(requireSecureApiUrl(process.env.EXPO_PUBLIC_API_URL));
const client = createClient(services);

// The system may wake the app for this alone. The screens share the client, so it is safe if they open.
services.scheduler.define((expired) => client.background.run(expired));
registerRootComponent(appFor(client));
void client.open();
