export const URLS: NonNullable<typeof workbenchUrls> =
  globalThis.workbenchUrls ?? JSON.parse(process.env.EXPO_PUBLIC_WORKBENCH_URLS ?? '{}');

/** Each number is a phone with storage of its own. */
export const PHONE_NUMBER = Number(new URLSearchParams(location.search).get('phone')) || 1;
