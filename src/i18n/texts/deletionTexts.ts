import { defineTexts } from '../defineTexts';

export const deletionTexts = defineTexts({
  en: {
    deletion: {
      intro: 'Enter the address that you sign in with, and we mail you a code to confirm.',
      mailCode: 'Mail me a code',
      code: 'Code',
      mailSubject: (code: string) => `${code} deletes your Cranklight account`,
      mailBody: (code: string) =>
        `Enter ${code} on the page where you asked for it to delete your Cranklight account for good. It is valid for 10 minutes.\n\nIf you did not ask for it, ignore this mail, and nothing changes.`,
      done: {
        title: 'The account was deleted',
        text: 'Its data also leaves each phone when that next connects.',
      },
      noAccount: {
        title: 'Nothing to delete',
        text: 'There is no account with this address.',
      },
      leftPhone: 'Nothing of it is left on this phone.',
    },
  },
  de: {
    deletion: {
      intro:
        'Gib die Adresse ein, mit der du dich anmeldest. Wir senden dir einen Code zur Bestätigung.',
      mailCode: 'Code senden',
      code: 'Code',
      mailSubject: (code) => `${code} löscht dein Cranklight-Konto`,
      mailBody: (code) =>
        `Gib ${code} auf der Seite ein, auf der du den Code angefordert hast, um dein Cranklight-Konto endgültig zu löschen. Er gilt 10 Minuten.\n\nFalls du ihn nicht angefordert hast, ignoriere diese E-Mail. Dann ändert sich nichts.`,
      done: {
        title: 'Das Konto wurde gelöscht',
        text: 'Seine Daten verlassen jedes Handy bei der nächsten Verbindung.',
      },
      noAccount: {
        title: 'Nichts zu löschen',
        text: 'Zu dieser Adresse gibt es kein Konto.',
      },
      leftPhone: 'Auf diesem Handy ist nichts davon geblieben.',
    },
  },
  it: {
    deletion: {
      intro: 'Inserisci l’indirizzo con cui accedi: ti inviamo un codice di conferma.',
      mailCode: 'Inviami un codice',
      code: 'Codice',
      mailSubject: (code) => `${code} elimina il tuo account Cranklight`,
      mailBody: (code) =>
        `Inserisci ${code} nella pagina in cui l’hai chiesto per eliminare per sempre il tuo account Cranklight. Vale 10 minuti.\n\nSe non l’hai chiesto tu, ignora questa e-mail: non cambia nulla.`,
      done: {
        title: 'L’account è stato eliminato',
        text: 'I suoi dati lasciano ogni telefono alla prossima connessione.',
      },
      noAccount: {
        title: 'Niente da eliminare',
        text: 'Non c’è alcun account con questo indirizzo.',
      },
      leftPhone: 'Su questo telefono non ne resta nulla.',
    },
  },
});
