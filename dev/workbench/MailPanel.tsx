import { useEffect, useState, type ReactElement } from 'react';
import { newestCodeIn, type ReceivedMail } from '../run/receivedMail';
import { URLS } from '../standIns/addresses';

const MAILS_SHOWN = 4;
const OPENED_AT = Date.now();

export async function fetchMail(): Promise<ReceivedMail[]> {
  return (await fetch(URLS.mailbox)).json();
}

export function useMail(): { mails: ReceivedMail[]; freshCode: string | undefined } {
  const [mails, setMails] = useState<ReceivedMail[]>([]);
  useEffect(() => {
    // While the mailbox is out of reach, the last list stays.
    const poll = setInterval(() => fetchMail().then(setMails, () => undefined), 1000);
    return () => clearInterval(poll);
  }, []);
  return { mails, freshCode: newestCodeIn(mails.filter(({ at }) => at >= OPENED_AT)) };
}

export function MailPanel({ mails }: { mails: readonly ReceivedMail[] }): ReactElement {
  return (
    <section>
      <h2>Mailbox</h2>
      {mails.length === 0 && <p>All mail that the server sends lands here.</p>}
      {mails.slice(0, MAILS_SHOWN).map(({ id, to, subject, text }) => (
        <details key={id}>
          <summary>
            <b>{subject}</b> <small>to {to}</small>
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </section>
  );
}
