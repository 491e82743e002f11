import { defineTexts } from '../defineTexts';

const interval = (minutes: number): string =>
  minutes < 60 ? `${minutes} min` : `${minutes / 60} h`;

export const depotTexts = defineTexts({
  en: {
    depot: {
      title: 'Depot watch',
      pitch: 'Let a spare phone watch the yard',
      how: 'It reads every sensor in range, round after round. What it finds reaches your other phones, and critical alerts are mailed.',
      needs: {
        plug: 'Leave it on a charger, near the vehicles',
        phone: 'Keep Cranklight on its screen, with the brightness low',
        mail: 'If the rounds stop, the owner gets one mail',
      },
      every: 'Time between rounds',
      interval,
      start: 'Start depot watch',
      stop: 'Stop depot watch',
      running: (every: string) => `Rounds ${every} apart`,
      firstRound: 'Waiting for the first round',
      noneInRange: 'No sensor could be read',
      lastRound: (when: string) => `Last round: ${when}`,
      nextRound: (when: string) => `Next round: ${when}`,
      readOf: (read: number, all: number) => `${read} of ${all} read`,
      triesAgain: 'The watch tries again every minute.',
      noLink: 'No connection to the server',
      noLinkHint: 'The rounds go on. Their readings are sent when it is back.',
    },
  },
  de: {
    depot: {
      title: 'Hofwache',
      pitch: 'Ein übriges Handy bewacht den Hof',
      how: 'Es misst Runde um Runde alle Sensoren in Reichweite. Was es findet, erreicht deine anderen Handys, und kritische Alarme kommen per E-Mail.',
      needs: {
        plug: 'Lass es am Ladegerät, nahe bei den Fahrzeugen',
        phone: 'Lass Cranklight geöffnet, bei geringer Helligkeit',
        mail: 'Bleiben die Runden aus, bekommt der Besitzer eine E-Mail',
      },
      every: 'Abstand der Runden',
      interval,
      start: 'Hofwache starten',
      stop: 'Hofwache beenden',
      running: (every) => `Runden im Abstand von ${every}`,
      firstRound: 'Die erste Runde steht noch aus',
      noneInRange: 'Kein Sensor war zu messen',
      lastRound: (when) => `Letzte Runde: ${when}`,
      nextRound: (when) => `Nächste Runde: ${when}`,
      readOf: (read, all) => `${read} von ${all} gemessen`,
      triesAgain: 'Die Wache versucht es jede Minute erneut.',
      noLink: 'Keine Verbindung zum Server',
      noLinkHint: 'Die Runden gehen weiter. Ihre Messungen werden später gesendet.',
    },
  },
  it: {
    depot: {
      title: 'Guardia del deposito',
      pitch: 'Un telefono di riserva sorveglia il piazzale',
      how: 'Legge tutti i sensori a portata, giro dopo giro. Ciò che trova arriva agli altri tuoi telefoni, e gli avvisi critici per e-mail.',
      needs: {
        plug: 'Lascialo in carica, vicino ai veicoli',
        phone: 'Tieni Cranklight aperta, con poca luminosità',
        mail: 'Se i giri si fermano, il proprietario riceve una e-mail',
      },
      every: 'Intervallo tra i giri',
      interval,
      start: 'Avvia la guardia',
      stop: 'Ferma la guardia',
      running: (every) => `Giri a distanza di ${every}`,
      firstRound: 'In attesa del primo giro',
      noneInRange: 'Nessun sensore letto',
      lastRound: (when) => `Ultimo giro: ${when}`,
      nextRound: (when) => `Prossimo giro: ${when}`,
      readOf: (read, all) => `Letti: ${read} su ${all}`,
      triesAgain: 'La guardia riprova ogni minuto.',
      noLink: 'Nessuna connessione al server',
      noLinkHint: 'I giri continuano. Le letture vengono inviate appena torna.',
    },
  },
});
