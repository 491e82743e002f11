import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const mailTexts = defineTexts({
  en: {
    mail: {
      codeSubject: (code: string) => `${code} is your Cranklight code`,
      codeBody: (code: string) =>
        `Enter ${code} in Cranklight to sign in. It is valid for 10 minutes.\n\nIf you did not ask for it, ignore this mail.`,
      longCode:
        'This code has 12 digits, since many wrong codes were tried for your address. If the app takes only 6, update it.',
      inviteSubject: (count: number, owner?: string) =>
        owner
          ? `${owner} shared ${english.vehicles(count)} with you on Cranklight`
          : `${english.vehicles(count)} shared with you on Cranklight`,
      managerSubject: (owner: string) =>
        `${owner || 'Someone'} asks you to manage their vehicles on Cranklight`,
      managerClosing:
        'A manager looks after all of these vehicles, and any that are added later. To accept, sign in to the Cranklight app with this address. If you do nothing, the owner learns nothing about you.',
      sharedBy: (name: string, owner: string) => `${name}, shared by ${owner}`,
      inviteClosing:
        'To see the battery, sign in to the Cranklight app with this address. If you do nothing, the owner learns nothing about you.',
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
      codeSubject: (code) => `${code} ist dein Cranklight-Code`,
      codeBody: (code) =>
        `Gib ${code} in Cranklight ein, um dich anzumelden. Der Code gilt 10 Minuten.\n\nFalls du ihn nicht angefordert hast, ignoriere diese E-Mail.`,
      longCode:
        'Dieser Code hat 12 Ziffern, weil für deine Adresse viele falsche Codes probiert wurden. Nimmt die App nur 6 an, aktualisiere sie.',
      inviteSubject: (count, owner) =>
        owner
          ? `${owner} teilt ${german.vehicles(count)} in Cranklight mit dir`
          : `${german.vehicles(count)} in Cranklight mit dir geteilt`,
      managerSubject: (owner) =>
        `${owner || 'Jemand'} bittet dich, Fahrzeuge in Cranklight zu verwalten`,
      managerClosing:
        'Als Verwalter betreust du alle diese Fahrzeuge und alle, die später dazukommen. Melde dich zum Annehmen mit dieser Adresse in der Cranklight-App an. Wenn du nichts tust, erfährt der Besitzer nichts über dich.',
      sharedBy: (name, owner) => `${name}, geteilt von ${owner}`,
      inviteClosing:
        'Melde dich mit dieser Adresse in der Cranklight-App an, um die Batterie zu sehen. Wenn du nichts tust, erfährt der Besitzer nichts über dich.',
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
      codeSubject: (code) => `${code} è il tuo codice Cranklight`,
      codeBody: (code) =>
        `Inserisci ${code} in Cranklight per accedere. Vale 10 minuti.\n\nSe non l’hai chiesto tu, ignora questa e-mail.`,
      longCode:
        'Questo codice ha 12 cifre, perché per il tuo indirizzo sono stati provati molti codici errati. Se l’app ne accetta solo 6, aggiornala.',
      inviteSubject: (count, owner) =>
        owner
          ? `${owner} condivide con te ${italian.vehicles(count)} su Cranklight`
          : `${italian.counted(count, 'veicolo condiviso', 'veicoli condivisi')} con te su Cranklight`,
      managerSubject: (owner) =>
        `${owner || 'Qualcuno'} ti chiede di gestire i suoi veicoli su Cranklight`,
      managerClosing:
        'Un gestore si occupa di tutti questi veicoli e di quelli aggiunti in seguito. Per accettare, accedi all’app Cranklight con questo indirizzo. Se non fai nulla, il proprietario non saprà nulla di te.',
      sharedBy: (name, owner) => `${name}, condiviso da ${owner}`,
      inviteClosing:
        'Per vedere la batteria, accedi all’app Cranklight con questo indirizzo. Se non fai nulla, il proprietario non saprà nulla di te.',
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
