import { defineTexts } from '../defineTexts';

export const mailTexts = defineTexts({
  en: {
    mail: {
      alertsSubject: (count: number) => `${count} critical battery alerts`,
      watchSubject: 'Depot watch has stopped',
      watchMissed: (vehicle: string) => `The phone that watches ${vehicle} has missed two rounds.`,
      watchAdvice:
        'Check that it has power, Bluetooth and a connection, and that Cranklight is on its screen. It then carries on by itself. This mail is not repeated.',
      turnOff: (path: string) => `To stop these mails, turn this off in Cranklight: ${path}.`,
      orUnsubscribe: 'Or unsubscribe here:',
    },
    unsubscribe: {
      title: 'Unsubscribe',
      question: (toggle: string) => `Turn off “${toggle}” for your Cranklight account?`,
      done: 'You are unsubscribed',
      turnOnAgain: (path: string) => `To get these mails again, open Cranklight: ${path}.`,
      badLink:
        'This link is not valid. Open the whole link, or turn the mail off in the app’s Settings.',
    },
  },
  de: {
    mail: {
      alertsSubject: (count) => `${count} kritische Batteriealarme`,
      watchSubject: 'Die Hofwache steht still',
      watchMissed: (vehicle) => `Das Handy, das ${vehicle} überwacht, hat zwei Runden ausgelassen.`,
      watchAdvice:
        'Prüfe, ob es Strom, Bluetooth und eine Verbindung hat und ob Cranklight geöffnet ist. Dann macht es von selbst weiter. Diese E-Mail wird nicht wiederholt.',
      turnOff: (path) => `So stellst du diese E-Mails in Cranklight ab: ${path}.`,
      orUnsubscribe: 'Oder hier abbestellen:',
    },
    unsubscribe: {
      title: 'Abbestellen',
      question: (toggle) => `„${toggle}“ für dein Cranklight-Konto ausschalten?`,
      done: 'Abbestellt',
      turnOnAgain: (path) => `So bekommst du diese E-Mails wieder: in Cranklight unter ${path}.`,
      badLink:
        'Dieser Link ist ungültig. Öffne den ganzen Link oder stelle die E-Mails in den Einstellungen der App ab.',
    },
  },
  it: {
    mail: {
      alertsSubject: (count) => `${count} avvisi critici sulle batterie`,
      watchSubject: 'La guardia del deposito si è fermata',
      watchMissed: (vehicle) => `Il telefono che sorveglia ${vehicle} ha saltato due giri.`,
      watchAdvice:
        'Controlla che abbia corrente, Bluetooth e connessione, e che Cranklight sia aperta. Poi riprende da solo. Questa e-mail non viene ripetuta.',
      turnOff: (path) => `Per non ricevere queste e-mail, disattiva in Cranklight: ${path}.`,
      orUnsubscribe: 'Oppure annulla l’iscrizione qui:',
    },
    unsubscribe: {
      title: 'Annulla l’iscrizione',
      question: (toggle) => `Disattivare “${toggle}” per il tuo account Cranklight?`,
      done: 'Iscrizione annullata',
      turnOnAgain: (path) => `Per ricevere di nuovo queste e-mail, apri Cranklight: ${path}.`,
      badLink:
        'Questo link non è valido. Apri il link intero, o disattiva le e-mail nelle Impostazioni dell’app.',
    },
  },
});
