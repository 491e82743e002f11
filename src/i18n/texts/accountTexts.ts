import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const accountTexts = defineTexts({
  en: {
    welcome: {
      promise: 'Know before you turn the key.',
      charge: 'See charge, remaining life and alternator from a sensor on the battery.',
      warning: 'Learn the day to recharge before a parked vehicle lets you down.',
      fleet: 'One car or a whole fleet, on every phone, online or not.',
      signIn: 'Sign in',
      noPassword: 'No password: we mail you a code. A new address gets a new profile.',
      offline: 'Connect to the internet to sign in',
      haveCode: 'I have a code',
      codeTitle: 'Check your mail',
      codeSent: (email: string) =>
        `We sent a 6-digit code to ${email}. It is valid for 10 minutes.`,
      verify: 'Continue',
      resend: 'Send a new code',
      resent: 'A new code is on its way',
    },
    failure: {
      wrongCode: 'That code is wrong or has expired. Check it, or ask for a new one.',
      signedOut: 'Your session has ended. Sign in again; unsent changes are kept.',
      tooManyRequests: 'Too many tries. Wait a while, then try again.',
      mailUnavailable: 'The code could not be mailed. Try again in a moment.',
    },
    field: {
      email: 'E-mail address',
      code: 'Sign-in code',
      displayName: 'Your name',
    },
    rule: {
      email: 'Enter an address such as name@example.com',
      code: 'Enter the 6 digits from the mail',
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
      offlineSignOut:
        'You are offline, so the server is not told. This phone forgets its sign-in all the same.',
      unsentWarning: (count: number) =>
        `${english.counted(count, 'change has', 'changes have')} not reached the server, and will be lost if you sign out now.`,
      signOutOthers: 'Sign out other phones',
      signOutOthersEffect: 'Every other phone has to sign in again. This one stays signed in.',
      othersSignedOut: 'The other phones are signed out',
      deleteAccount: 'Delete account',
      deleteEffect: (owned: number) =>
        `This erases your profile and the vehicles that you own (${owned}), with all readings, alerts and deadlines. You also leave the vehicles shared with you. It cannot be undone.`,
    },
    mail: {
      codeSubject: (code: string) => `${code} is your Cranklight code`,
      codeBody: (code: string) =>
        `Enter ${code} in Cranklight to sign in. It is valid for 10 minutes.\n\nIf you did not ask for it, ignore this mail.`,
    },
  },
  de: {
    welcome: {
      promise: 'Gewissheit, bevor du den Schlüssel drehst.',
      charge: 'Ein Sensor an der Batterie zeigt Ladung, Lebensdauer und Lichtmaschine.',
      warning: 'Erfahre, wann du laden musst, bevor ein geparktes Fahrzeug streikt.',
      fleet: 'Ein Auto oder eine ganze Flotte, auf jedem Handy, auch offline.',
      signIn: 'Anmelden',
      noPassword:
        'Ohne Passwort: Wir senden dir einen Code. Eine neue Adresse erhält ein neues Profil.',
      offline: 'Verbinde dich zum Anmelden mit dem Internet',
      haveCode: 'Ich habe einen Code',
      codeTitle: 'Sieh ins Postfach',
      codeSent: (email) =>
        `Wir haben einen 6-stelligen Code an ${email} gesendet. Er gilt 10 Minuten.`,
      verify: 'Weiter',
      resend: 'Neuen Code senden',
      resent: 'Ein neuer Code ist unterwegs',
    },
    failure: {
      wrongCode: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
      signedOut:
        'Du wurdest abgemeldet. Melde dich neu an; ungesendete Änderungen bleiben erhalten.',
      tooManyRequests: 'Zu viele Versuche. Warte etwas und versuche es dann erneut.',
      mailUnavailable: 'Der Code konnte nicht gesendet werden. Versuche es gleich noch einmal.',
    },
    field: {
      email: 'E-Mail-Adresse',
      code: 'Anmeldecode',
      displayName: 'Dein Name',
    },
    rule: {
      email: 'Gib eine Adresse wie name@example.com ein',
      code: 'Gib die 6 Ziffern aus der E-Mail ein',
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
      offlineSignOut:
        'Du bist offline, der Server erfährt also nichts davon. Dieses Handy vergisst die Anmeldung trotzdem.',
      unsentWarning: (count) =>
        `${german.counted(count, 'Änderung ist', 'Änderungen sind')} noch nicht auf dem Server. Was ungesendet ist, geht beim Abmelden verloren.`,
      signOutOthers: 'Andere Handys abmelden',
      signOutOthersEffect:
        'Alle anderen Handys müssen sich neu anmelden. Dieses bleibt angemeldet.',
      othersSignedOut: 'Die anderen Handys sind abgemeldet',
      deleteAccount: 'Konto löschen',
      deleteEffect: (owned) =>
        `Das löscht dein Profil und deine eigenen Fahrzeuge (${owned}) mit allen Messungen, Alarmen und Terminen. Du verlässt auch die mit dir geteilten Fahrzeuge. Das lässt sich nicht rückgängig machen.`,
    },
    mail: {
      codeSubject: (code) => `${code} ist dein Cranklight-Code`,
      codeBody: (code) =>
        `Gib ${code} in Cranklight ein, um dich anzumelden. Der Code gilt 10 Minuten.\n\nFalls du ihn nicht angefordert hast, ignoriere diese E-Mail.`,
    },
  },
  it: {
    welcome: {
      promise: 'Lo sai prima di girare la chiave.',
      charge: 'Un sensore sulla batteria mostra carica, vita residua e alternatore.',
      warning: 'Scopri quando ricaricare, prima che un veicolo fermo ti lasci a piedi.',
      fleet: 'Un’auto o un’intera flotta, su ogni telefono, anche offline.',
      signIn: 'Accedi',
      noPassword:
        'Nessuna password: ti inviamo un codice. Un nuovo indirizzo crea un nuovo profilo.',
      offline: 'Connettiti a Internet per accedere',
      haveCode: 'Ho un codice',
      codeTitle: 'Controlla la posta',
      codeSent: (email) => `Abbiamo inviato un codice di 6 cifre a ${email}. Vale 10 minuti.`,
      verify: 'Continua',
      resend: 'Invia un nuovo codice',
      resent: 'Un nuovo codice è in arrivo',
    },
    failure: {
      wrongCode: 'Il codice è errato o scaduto. Controllalo o chiedine uno nuovo.',
      signedOut: 'L’accesso è scaduto. Accedi di nuovo; le modifiche non inviate restano.',
      tooManyRequests: 'Troppi tentativi. Aspetta un po’ e riprova.',
      mailUnavailable: 'Non è stato possibile inviare il codice. Riprova tra poco.',
    },
    field: {
      email: 'Indirizzo e-mail',
      code: 'Codice di accesso',
      displayName: 'Il tuo nome',
    },
    rule: {
      email: 'Inserisci un indirizzo come nome@example.com',
      code: 'Inserisci le 6 cifre dell’e-mail',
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
      offlineSignOut:
        'Sei offline, quindi il server non viene avvisato. Questo telefono dimentica comunque l’accesso.',
      unsentWarning: (count) =>
        `${italian.counted(count, 'modifica non è', 'modifiche non sono')} ancora sul server. Se esci ora, perdi ciò che non è stato inviato.`,
      signOutOthers: 'Disconnetti gli altri telefoni',
      signOutOthersEffect: 'Ogni altro telefono dovrà accedere di nuovo. Questo resta connesso.',
      othersSignedOut: 'Gli altri telefoni sono disconnessi',
      deleteAccount: 'Elimina account',
      deleteEffect: (owned) =>
        `Elimina il tuo profilo e i tuoi veicoli (${owned}), con letture, avvisi e scadenze. Lasci anche i veicoli condivisi con te. Non si può annullare.`,
    },
    mail: {
      codeSubject: (code) => `${code} è il tuo codice Cranklight`,
      codeBody: (code) =>
        `Inserisci ${code} in Cranklight per accedere. Vale 10 minuti.\n\nSe non l’hai chiesto tu, ignora questa e-mail.`,
    },
  },
});
