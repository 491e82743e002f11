/** What was typed into each form that was left unsaved, until sign-out. */
export const formDrafts = new Map<string, object>();
