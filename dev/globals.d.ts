declare module '*.css';

/** Set by the browser tests, which start a server of their own for an exported build. */
declare var workbenchUrls: { api: string; mailbox: string } | undefined;
