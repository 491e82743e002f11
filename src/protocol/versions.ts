/** This release. The app sends it with every request, so that a server can retire old apps. */
export const APP_VERSION = '1.1.0';
export const APP_VERSION_HEADER = 'app-version';

/**
 * Raised by each release whose writes or records gain something. The wire only ever gains: no
 * field goes away, and no released list of values grows, so an older app can skip what is new.
 */
export const PROTOCOL = 2;

export const NO_SUCH_ROUTE = 'No such route';
