import { useEffect, type ReactElement } from 'react';
import { useAction } from '../../src/hooks/useAction';
import { wordingFor } from '../../src/i18n/wording';
import { client, useAccountStore } from '../../src/store/clientStore';
import { DEMO_ACCOUNTS, DEPOT, sensorsOf } from '../demo/demoAccounts';
import { newestCodeIn } from '../run/receivedMail';
import { addSensors } from '../standIns/surroundings';
import { fetchMail } from './MailPanel';

export function StartPanel({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const email = useAccountStore(({ profile }) => profile.email);
  // The ordinary sign-in: it asks for a code, and reads it from the mailbox.
  const signIn = useAction(async (address: string) => {
    await client().session.requestCode(address);
    await client().session.signIn(address, newestCodeIn(await fetchMail(), address) ?? '');
    onSignedIn();
  });

  useEffect(() => {
    const owner = [DEPOT.deputy, ...DEPOT.drivers].includes(email) ? DEPOT.owner : email;
    const account = DEMO_ACCOUNTS.find((demo) => demo.email === owner);
    if (account) addSensors(sensorsOf(account));
  }, [email]);

  return (
    <section>
      <h2>Start here</h2>
      {email ? (
        <p>Open a vehicle and take a reading. Then change its sensor below, and watch the gauge.</p>
      ) : (
        <>
          <div className="buttons">
            {DEMO_ACCOUNTS.map((account) => (
              <button
                key={account.email}
                className="primary"
                onClick={() => signIn.run(account.email)}
              >
                Try the demo with {account.vehicles.length} vehicles
              </button>
            ))}
          </div>
          <p>
            Or type any address on the phone for an empty account. Its code arrives in the mailbox
            below.
          </p>
          {signIn.failure && <p role="alert">{wordingFor('en').failure[signIn.failure]}</p>}
        </>
      )}
    </section>
  );
}
