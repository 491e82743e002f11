import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const signInTexts = defineTexts({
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
      codeSent: (email: string, digits: number) =>
        `We sent a ${digits}-digit code to ${email}. It is valid for 10 minutes.`,
      codeExpected: (email: string) =>
        `Enter the code that we mailed to ${email} in the last 10 minutes.`,
      whyLong: 'It is longer than usual, since many wrong codes were tried for this address.',
      codeUsedUp: 'Too many wrong tries have used this code up. Ask for a new one.',
      waitMinutes: (count: number) =>
        `Too many tries. Try again in ${english.counted(count, 'minute', 'minutes')}.`,
      waitHours: (count: number) =>
        `Too many tries. Try again in ${count} hours, or on another network.`,
      lastCodeWorks: 'A code from the last 10 minutes still works.',
      verify: 'Continue',
      resend: 'Send a new code',
      resent: 'A new code is on its way',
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
      codeSent: (email, digits) =>
        `Wir haben einen ${digits}-stelligen Code an ${email} gesendet. Er gilt 10 Minuten.`,
      codeExpected: (email) =>
        `Gib den Code ein, den wir in den letzten 10 Minuten an ${email} gesendet haben.`,
      whyLong:
        'Er ist länger als sonst, weil für diese Adresse viele falsche Codes probiert wurden.',
      codeUsedUp:
        'Nach zu vielen Fehlversuchen gilt dieser Code nicht mehr. Fordere einen neuen an.',
      waitMinutes: (count) =>
        `Zu viele Versuche. Versuche es in ${german.counted(count, 'Minute', 'Minuten')} erneut.`,
      waitHours: (count) =>
        `Zu viele Versuche. Versuche es in ${count} Stunden oder in einem anderen Netz erneut.`,
      lastCodeWorks: 'Ein Code der letzten 10 Minuten gilt noch.',
      verify: 'Weiter',
      resend: 'Neuen Code senden',
      resent: 'Ein neuer Code ist unterwegs',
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
      codeSent: (email, digits) =>
        `Abbiamo inviato un codice di ${digits} cifre a ${email}. Vale 10 minuti.`,
      codeExpected: (email) =>
        `Inserisci il codice che abbiamo inviato a ${email} negli ultimi 10 minuti.`,
      whyLong:
        'È più lungo del solito, perché per questo indirizzo sono stati provati molti codici errati.',
      codeUsedUp: 'Dopo troppi tentativi errati questo codice non vale più. Chiedine uno nuovo.',
      waitMinutes: (count) =>
        `Troppi tentativi. Riprova tra ${italian.counted(count, 'minuto', 'minuti')}.`,
      waitHours: (count) => `Troppi tentativi. Riprova tra ${count} ore o da un’altra rete.`,
      lastCodeWorks: 'Un codice degli ultimi 10 minuti vale ancora.',
      verify: 'Continua',
      resend: 'Invia un nuovo codice',
      resent: 'Un nuovo codice è in arrivo',
    },
  },
});
