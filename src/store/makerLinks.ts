import { Platform } from 'react-native';
import maker from '../../maker.json';
import { currentWording, device } from './clientStore';
import { showToast } from './toastStore';

const { appStore, playStore, ...pages } = maker.links;
const LINKS = { ...pages, store: Platform.OS === 'ios' ? appStore : playStore };

/** On a phone with no app for it, such as one without mail, it shows the address. */
export function openMakerLink(link: keyof typeof LINKS): void {
  const address = LINKS[link];
  device()
    .openLink(address)
    .catch(() => showToast(currentWording().about.cannotOpen(address.replace(/^mailto:/, ''))));
}
