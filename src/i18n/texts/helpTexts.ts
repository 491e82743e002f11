import { defineTexts } from '../defineTexts';

export const helpTexts = defineTexts({
  en: {
    help: {
      notFound: {
        question: 'Why is my sensor not found?',
        answer:
          'Stand within a few metres of the battery, with Bluetooth on. Metal shields the signal, so try with the bonnet open, and check both leads of a kit.',
      },
      busy: {
        question: 'Why is the sensor busy?',
        answer:
          'It talks to one phone at a time. Stop the reading on the other phone, or close the app there.',
      },
      taken: {
        question: 'It is registered to another account. What now?',
        answer:
          'Ask its owner to share the vehicle with you, or to unpair the sensor. If you cannot reach them, support can free it.',
      },
      alternator: {
        question: 'Why is the alternator unknown?',
        answer:
          'It can be judged only while the engine runs. Start the engine in the open air, and take a reading.',
      },
      away: {
        question: 'Am I warned while I am away?',
        answer:
          'The sensor has no internet of its own, so new values need a phone nearby. You are still reminded of deadlines and of the day to recharge.',
      },
      offline: {
        question: 'Does it work without internet?',
        answer:
          'Yes. Readings and changes wait on the phone, and sync later. Signing in, pairing and sharing need a connection.',
      },
    },
  },
  de: {
    help: {
      notFound: {
        question: 'Warum wird mein Sensor nicht gefunden?',
        answer:
          'Geh mit eingeschaltetem Bluetooth auf wenige Meter an die Batterie heran. Blech schirmt ab: Öffne die Motorhaube und prüfe beide Kabel des Kits.',
      },
      busy: {
        question: 'Warum ist der Sensor belegt?',
        answer:
          'Er spricht immer nur mit einem Handy. Beende die Messung auf dem anderen Handy oder schließe dort die App.',
      },
      taken: {
        question: 'Er gehört zu einem anderen Konto. Was nun?',
        answer:
          'Bitte den Besitzer, das Fahrzeug mit dir zu teilen oder den Sensor zu entkoppeln. Erreichst du ihn nicht, kann der Support den Sensor freigeben.',
      },
      alternator: {
        question: 'Warum ist die Lichtmaschine unbekannt?',
        answer:
          'Sie lässt sich nur bei laufendem Motor beurteilen. Starte den Motor im Freien und miss dann.',
      },
      away: {
        question: 'Werde ich gewarnt, wenn ich weg bin?',
        answer:
          'Der Sensor hat kein eigenes Internet; neue Werte brauchen ein Handy in der Nähe. An Termine und den Tag zum Laden wirst du trotzdem erinnert.',
      },
      offline: {
        question: 'Geht es auch ohne Internet?',
        answer:
          'Ja. Messungen und Änderungen warten auf dem Handy und werden später gesendet. Anmelden, Koppeln und Teilen brauchen eine Verbindung.',
      },
    },
  },
  it: {
    help: {
      notFound: {
        question: 'Perché non trovo il sensore?',
        answer:
          'Resta a pochi metri dalla batteria, con il Bluetooth attivo. La lamiera scherma il segnale: apri il cofano e controlla i due cavi del kit.',
      },
      busy: {
        question: 'Perché il sensore è occupato?',
        answer:
          'Parla con un solo telefono alla volta. Ferma la lettura sull’altro telefono, o chiudi lì l’app.',
      },
      taken: {
        question: 'È registrato su un altro account. Che fare?',
        answer:
          'Chiedi al proprietario di condividere il veicolo o di scollegare il sensore. Se non lo raggiungi, può liberarlo l’assistenza.',
      },
      alternator: {
        question: 'Perché l’alternatore è sconosciuto?',
        answer:
          'Si può valutare solo a motore acceso. Avvia il motore all’aperto e fai una lettura.',
      },
      away: {
        question: 'Ricevo avvisi quando sono lontano?',
        answer:
          'Il sensore non ha Internet: per nuovi valori serve un telefono vicino. Ricevi comunque i promemoria delle scadenze e del giorno di ricarica.',
      },
      offline: {
        question: 'Funziona senza Internet?',
        answer:
          'Sì. Letture e modifiche restano sul telefono e vengono inviate dopo. Per accedere, associare e condividere serve una connessione.',
      },
    },
  },
});
