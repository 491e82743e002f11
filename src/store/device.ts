import type { Services } from '../services/services';

let provided: Services;

export function provideDevice(services: Services): void {
  provided = services;
}

/** The services that the entry point handed in. */
export function device(): Services {
  return provided;
}
