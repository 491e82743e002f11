/** The browser tests set the global, since they start a server of their own for an exported build. */
export const URLS: { api: string; mailbox: string } =
  Reflect.get(globalThis, 'workbenchUrls') ??
  JSON.parse(process.env.EXPO_PUBLIC_WORKBENCH_URLS ?? '{}');

/** Each number is a phone with storage of its own. */
export const PHONE_NUMBER = Number(new URLSearchParams(location.search).get('phone')) || 1;
