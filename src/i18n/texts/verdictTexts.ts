import type { Finding } from '../../domain/verdict/verdict';
import { defineTexts } from '../defineTexts';

interface VerdictFacts {
  charge: string;
  health: string;
  readAgo: string;
  lowOn: string;
  chargeByNow: string | null;
}

export const verdictTexts = defineTexts({
  en: {
    verdict: {
      title: {
        ready: 'Ready',
        rechargeSoon: 'Recharge soon',
        mayNotStart: 'May not start',
        checkCharging: 'Have the charging checked',
        noRecentReading: 'No recent reading',
      },
      reason: {
        deepDischarge: ({ charge }) => `The charge is down to ${charge}.`,
        likelyDrained: ({ chargeByNow }) =>
          `If it stayed parked, it is at about ${chargeByNow} by now.`,
        wornAndStrained: ({ health }) =>
          `The battery is worn (${health} health) and short of reserve.`,
        noCharging: () => 'No charging seen after the start.',
        alternatorLow: () => 'The voltage was too low with the engine running.',
        alternatorOver: () => 'The voltage was too high with the engine running.',
        lowCharge: ({ charge }) => `The charge is down to ${charge}.`,
        draining: ({ lowOn }) => `Left parked, it is half empty around ${lowOn}.`,
        noSensor: () => 'This vehicle has no sensor yet.',
        neverRead: () => 'This battery has not been read yet.',
        stale: ({ readAgo, chargeByNow }) =>
          `Last read ${readAgo}.${chargeByNow ? ` If it stayed parked, it is at about ${chargeByNow} by now.` : ''}`,
        worn: ({ health }) => `Charged, but worn: its health is ${health}.`,
        healthy: () => 'The battery is charged and healthy.',
      } as Record<Finding, (facts: VerdictFacts) => string>,
      rechargeBefore: (day: string) => `If it stays parked, recharge before ${day}.`,
      next: {
        deepDischarge: 'Put it on a charger before the next trip.',
        likelyDrained: 'Read it again, and have a charger ready.',
        wornAndStrained: 'Charge it fully, and have it replaced.',
        noCharging: 'If the engine was running, have the alternator and its belt checked.',
        alternatorLow: 'Ask a workshop to test the alternator.',
        alternatorOver: 'Ask a workshop to test the regulator.',
        lowCharge: 'Use a charger, or take a long drive.',
        draining: 'Use a charger, or take a long drive.',
        noSensor: 'Pair one to see the battery.',
        neverRead: 'Stand by the vehicle and take a reading.',
        stale: 'Take a new reading before you rely on it.',
        worn: 'Plan a replacement before the next cold spell.',
        healthy: 'Nothing to do.',
      },
    },
  },
  de: {
    verdict: {
      title: {
        ready: 'Startklar',
        rechargeSoon: 'Bald nachladen',
        mayNotStart: 'Startet evtl. nicht',
        checkCharging: 'Ladesystem prüfen lassen',
        noRecentReading: 'Ohne neue Messung',
      },
      reason: {
        deepDischarge: ({ charge }) => `Die Ladung ist auf ${charge} gesunken.`,
        likelyDrained: ({ chargeByNow }) =>
          `Ohne Fahrt liegt die Ladung jetzt bei etwa ${chargeByNow}.`,
        wornAndStrained: ({ health }) =>
          `Die Batterie ist verschlissen (Zustand ${health}) und hat kaum Reserven.`,
        noCharging: () => 'Nach dem Start wurde kein Laden erkannt.',
        alternatorLow: () => 'Die Spannung war bei laufendem Motor zu niedrig.',
        alternatorOver: () => 'Die Spannung war bei laufendem Motor zu hoch.',
        lowCharge: ({ charge }) => `Die Ladung ist auf ${charge} gesunken.`,
        draining: ({ lowOn }) => `Ohne Fahrt ist die Batterie um den ${lowOn} halb leer.`,
        noSensor: () => 'Dieses Fahrzeug hat noch keinen Sensor.',
        neverRead: () => 'Diese Batterie wurde noch nicht gemessen.',
        stale: ({ readAgo, chargeByNow }) =>
          `Zuletzt ${readAgo} gemessen.${chargeByNow ? ` Ohne Fahrt liegt die Ladung jetzt bei etwa ${chargeByNow}.` : ''}`,
        worn: ({ health }) => `Geladen, aber verschlissen: Der Zustand liegt bei ${health}.`,
        healthy: () => 'Die Batterie ist geladen und in Ordnung.',
      },
      rechargeBefore: (day) => `Bleibt es stehen, lade vor dem ${day} nach.`,
      next: {
        deepDischarge: 'Lade sie vor der nächsten Fahrt.',
        likelyDrained: 'Miss erneut und halte ein Ladegerät bereit.',
        wornAndStrained: 'Lade sie voll und lass sie ersetzen.',
        noCharging: 'Falls der Motor lief, lass Lichtmaschine und Riemen prüfen.',
        alternatorLow: 'Lass die Lichtmaschine in der Werkstatt prüfen.',
        alternatorOver: 'Lass den Regler in der Werkstatt prüfen.',
        lowCharge: 'Nutze ein Ladegerät oder fahre eine längere Strecke.',
        draining: 'Nutze ein Ladegerät oder fahre eine längere Strecke.',
        noSensor: 'Kopple einen, um die Batterie zu sehen.',
        neverRead: 'Geh zum Fahrzeug und miss sie.',
        stale: 'Miss neu, bevor du dich darauf verlässt.',
        worn: 'Plane den Wechsel vor der nächsten Kälte.',
        healthy: 'Nichts zu tun.',
      },
    },
  },
  it: {
    verdict: {
      title: {
        ready: 'Pronto',
        rechargeSoon: 'Ricarica presto',
        mayNotStart: 'Potrebbe non partire',
        checkCharging: 'Fai controllare la ricarica',
        noRecentReading: 'Senza dati recenti',
      },
      reason: {
        deepDischarge: ({ charge }) => `La carica è scesa a ${charge}.`,
        likelyDrained: ({ chargeByNow }) =>
          `Se è rimasto fermo, ora la carica è circa ${chargeByNow}.`,
        wornAndStrained: ({ health }) =>
          `La batteria è usurata (salute ${health}) e ha poca riserva.`,
        noCharging: () => 'Nessuna ricarica rilevata dopo l’avvio.',
        alternatorLow: () => 'A motore acceso la tensione era troppo bassa.',
        alternatorOver: () => 'A motore acceso la tensione era troppo alta.',
        lowCharge: ({ charge }) => `La carica è scesa a ${charge}.`,
        draining: ({ lowOn }) => `Se resta fermo scende a metà carica. Data prevista: ${lowOn}.`,
        noSensor: () => 'Questo veicolo non ha ancora un sensore.',
        neverRead: () => 'Questa batteria non è ancora stata letta.',
        stale: ({ readAgo, chargeByNow }) =>
          `Ultima lettura ${readAgo}.${chargeByNow ? ` Se è rimasto fermo, ora la carica è circa ${chargeByNow}.` : ''}`,
        worn: ({ health }) => `Carica, ma usurata: la salute è ${health}.`,
        healthy: () => 'La batteria è carica e in salute.',
      },
      rechargeBefore: (day) => `Se resta fermo, ricarica entro questa data: ${day}.`,
      next: {
        deepDischarge: 'Mettila in carica prima del prossimo viaggio.',
        likelyDrained: 'Fai una nuova lettura e tieni pronto un caricabatterie.',
        wornAndStrained: 'Caricala del tutto e falla sostituire.',
        noCharging: 'Se il motore era acceso, fai controllare alternatore e cinghia.',
        alternatorLow: 'Fai provare l’alternatore in officina.',
        alternatorOver: 'Fai provare il regolatore in officina.',
        lowCharge: 'Usa un caricabatterie o fai un tragitto lungo.',
        draining: 'Usa un caricabatterie o fai un tragitto lungo.',
        noSensor: 'Associane uno per vedere la batteria.',
        neverRead: 'Avvicinati al veicolo e fai una lettura.',
        stale: 'Fai una nuova lettura prima di contarci.',
        worn: 'Programma il cambio prima del prossimo freddo.',
        healthy: 'Non serve fare nulla.',
      },
    },
  },
});
