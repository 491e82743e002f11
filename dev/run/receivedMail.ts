export interface ReceivedMail {
  id: number;
  at: number;
  to: string;
  subject: string;
  text: string;
  /** By their names in lower case. */
  headers: Record<string, string>;
}

/** Takes mails newest first. */
export function newestCodeIn(mails: readonly ReceivedMail[], address?: string): string | undefined {
  return mails
    .filter(({ to }) => to === (address ?? to))
    .map(({ subject }) => /^(\d{6}){1,2}\b/.exec(subject)?.[0])
    .find(Boolean);
}
