import { english, german, italian } from '../counts';
import { defineTexts, joinTexts } from '../defineTexts';
import { aboutTexts } from './aboutTexts';
import { deletionTexts } from './deletionTexts';
import { helpTexts } from './helpTexts';
import { signInTexts } from './signInTexts';

const inBrackets = (count: number | null): string => (count === null ? '' : ` (${count})`);

const settingsTexts = defineTexts({
  en: {
    failure: {
      wrongCode: 'That code is wrong or has expired. Check it, or ask for a new one.',
      signedOut: 'Your session has ended. Sign in again; unsent changes are kept.',
      tooManyRequests: 'Too many tries. Wait a while, then try again.',
      mailUnavailable: 'The code could not be mailed. Try again in a moment.',
      deletionUnconfirmed:
        'No answer came. If the account was deleted, this phone signs out at its next connection. If it stays signed in, try again.',
    },
    field: {
      email: 'E-mail address',
      code: 'Sign-in code',
      displayName: 'Your name',
    },
    rule: {
      email: 'Enter an address such as name@example.com',
      code: 'Enter all digits of the code from the mail',
      displayName: 'Use at most 60 characters',
    },
    settings: {
      title: 'Settings',
      profile: 'Profile',
      nameHint: 'People who share a vehicle with you see this name.',
      nameSaved: 'Name saved',
      display: 'Units and theme',
      units: 'Units',
      unit: { celsius: '°C', fahrenheit: '°F' },
      theme: 'Theme',
      themeChoice: { dark: 'Dark', light: 'Light', phone: 'Auto' },
      language: 'Language',
      phoneLanguage: 'Follow the phone',
      account: 'Account',
      signOut: 'Sign out',
      signOutEffect: 'Your data leaves this phone, and stays in your account.',
      offlineSignOut: 'You are offline. The server is told at the next connection.',
      unsentWarning: (count: number) =>
        `${english.counted(count, 'change has', 'changes have')} not reached the server, and will be lost if you sign out now.`,
      signOutOthers: 'Sign out other phones',
      signOutOthersEffect: 'Every other phone has to sign in again. This one stays signed in.',
      othersSignedOut: 'The other phones are signed out',
      deleteAccount: 'Delete account',
      deleteEffect: (owned: number | null) =>
        `This erases your profile and the vehicles that you own${inBrackets(owned)}, with all readings, alerts and deadlines. You also leave the vehicles shared with you. It cannot be undone.`,
    },
  },
  de: {
    failure: {
      wrongCode: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
      signedOut:
        'Du wurdest abgemeldet. Melde dich neu an; ungesendete Änderungen bleiben erhalten.',
      tooManyRequests: 'Zu viele Versuche. Warte etwas und versuche es dann erneut.',
      mailUnavailable: 'Der Code konnte nicht gesendet werden. Versuche es gleich noch einmal.',
      deletionUnconfirmed:
        'Es kam keine Antwort. Wurde das Konto gelöscht, meldet sich dieses Handy bei der nächsten Verbindung ab. Sonst versuche es erneut.',
    },
    field: {
      email: 'E-Mail-Adresse',
      code: 'Anmeldecode',
      displayName: 'Dein Name',
    },
    rule: {
      email: 'Gib eine Adresse wie name@example.com ein',
      code: 'Gib alle Ziffern des Codes aus der E-Mail ein',
      displayName: 'Verwende höchstens 60 Zeichen',
    },
    settings: {
      title: 'Einstellungen',
      profile: 'Profil',
      nameHint: 'Diesen Namen sehen alle, die ein Fahrzeug mit dir teilen.',
      nameSaved: 'Name gespeichert',
      display: 'Einheiten und Design',
      units: 'Einheiten',
      unit: { celsius: '°C', fahrenheit: '°F' },
      theme: 'Design',
      themeChoice: { dark: 'Dunkel', light: 'Hell', phone: 'Auto' },
      language: 'Sprache',
      phoneLanguage: 'Wie das Handy',
      account: 'Konto',
      signOut: 'Abmelden',
      signOutEffect: 'Deine Daten verlassen dieses Handy und bleiben in deinem Konto.',
      offlineSignOut: 'Du bist offline. Der Server erfährt es bei der nächsten Verbindung.',
      unsentWarning: (count) =>
        `${german.counted(count, 'Änderung ist', 'Änderungen sind')} noch nicht auf dem Server. Was ungesendet ist, geht beim Abmelden verloren.`,
      signOutOthers: 'Andere Handys abmelden',
      signOutOthersEffect:
        'Alle anderen Handys müssen sich neu anmelden. Dieses bleibt angemeldet.',
      othersSignedOut: 'Die anderen Handys sind abgemeldet',
      deleteAccount: 'Konto löschen',
      deleteEffect: (owned) =>
        `Das löscht dein Profil und deine eigenen Fahrzeuge${inBrackets(owned)} mit allen Messungen, Alarmen und Terminen. Du verlässt auch die mit dir geteilten Fahrzeuge. Das lässt sich nicht rückgängig machen.`,
    },
  },
  it: {
    failure: {
      wrongCode: 'Il codice è errato o scaduto. Controllalo o chiedine uno nuovo.',
      signedOut: 'L’accesso è scaduto. Accedi di nuovo; le modifiche non inviate restano.',
      tooManyRequests: 'Troppi tentativi. Aspetta un po’ e riprova.',
      mailUnavailable: 'Non è stato possibile inviare il codice. Riprova tra poco.',
      deletionUnconfirmed:
        'Nessuna risposta. Se l’account è stato eliminato, questo telefono esce alla prossima connessione. Altrimenti riprova.',
    },
    field: {
      email: 'Indirizzo e-mail',
      code: 'Codice di accesso',
      displayName: 'Il tuo nome',
    },
    rule: {
      email: 'Inserisci un indirizzo come nome@example.com',
      code: 'Inserisci tutte le cifre del codice ricevuto',
      displayName: 'Usa al massimo 60 caratteri',
    },
    settings: {
      title: 'Impostazioni',
      profile: 'Profilo',
      nameHint: 'Chi condivide un veicolo con te vede questo nome.',
      nameSaved: 'Nome salvato',
      display: 'Unità e tema',
      units: 'Unità',
      unit: { celsius: '°C', fahrenheit: '°F' },
      theme: 'Tema',
      themeChoice: { dark: 'Scuro', light: 'Chiaro', phone: 'Auto' },
      language: 'Lingua',
      phoneLanguage: 'Come il telefono',
      account: 'Account',
      signOut: 'Esci',
      signOutEffect: 'I tuoi dati lasciano questo telefono e restano nel tuo account.',
      offlineSignOut: 'Sei offline. Il server viene avvisato alla prossima connessione.',
      unsentWarning: (count) =>
        `${italian.counted(count, 'modifica non è', 'modifiche non sono')} ancora sul server. Se esci ora, perdi ciò che non è stato inviato.`,
      signOutOthers: 'Disconnetti gli altri telefoni',
      signOutOthersEffect: 'Ogni altro telefono dovrà accedere di nuovo. Questo resta connesso.',
      othersSignedOut: 'Gli altri telefoni sono disconnessi',
      deleteAccount: 'Elimina account',
      deleteEffect: (owned) =>
        `Elimina il tuo profilo e i tuoi veicoli${inBrackets(owned)}, con letture, avvisi e scadenze. Lasci anche i veicoli condivisi con te. Non si può annullare.`,
    },
  },
});

export const accountTexts = joinTexts(
  settingsTexts,
  signInTexts,
  deletionTexts,
  aboutTexts,
  helpTexts,
);
