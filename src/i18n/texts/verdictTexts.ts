import type { Finding } from '../../domain/verdict/verdict';
import { english, german, italian } from '../counts';
import { defineTexts, joinTexts } from '../defineTexts';
import { adviceTexts } from './adviceTexts';
import { alertMeaningTexts } from './alertMeaningTexts';
import { alertNoteTexts } from './alertNoteTexts';
import { batteryReportTexts } from './batteryReportTexts';
import { batteryWarningTexts } from './batteryWarningTexts';
import { checkTexts } from './checkTexts';
import { forecastTexts } from './forecastTexts';
import { parkingTexts } from './parkingTexts';
import { recordTexts } from './recordTexts';

interface VerdictFacts {
  charge: string;
  health: string;
  volts: string;
  months: number;
  /** Only the voltage says that the engine ran. */
  guessed: boolean;
  readAgo: string;
  lowOn: string;
  chargeByNow: string | null;
}

export const verdictTexts = joinTexts(
  adviceTexts,
  alertMeaningTexts,
  batteryWarningTexts,
  parkingTexts,
  alertNoteTexts,
  checkTexts,
  recordTexts,
  batteryReportTexts,
  forecastTexts,
  defineTexts({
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
          failedStart: () => 'The last start failed: the battery sagged too far.',
          likelyDrained: ({ chargeByNow }) =>
            `If it stayed parked, it is at about ${chargeByNow} by now.`,
          wornAndStrained: ({ health }) =>
            `The battery is worn (${health} health) and short of reserve.`,
          flatVoltage: ({ volts }) => `The voltage stays down at ${volts}.`,
          alternatorOver: ({ guessed }) =>
            `The voltage was too high ${guessed ? 'for a running engine' : 'with the engine running'}.`,
          alternatorLow: ({ guessed }) =>
            `The voltage was too low ${guessed ? 'for a running engine' : 'with the engine running'}.`,
          chargerOver: () => 'A charger drives the voltage too high.',
          noCharging: () => 'No charging seen after the start.',
          chargerOff: ({ charge }) =>
            `The charger seems to be off: the charge has fallen to ${charge}.`,
          lowCharge: ({ charge }) => `The charge is down to ${charge}.`,
          draining: ({ lowOn }) => `Left parked, it is half empty around ${lowOn}.`,
          noSensor: () => 'This vehicle has no sensor yet.',
          neverRead: () => 'This battery has not been read yet.',
          stale: ({ readAgo, chargeByNow }) =>
            `Last read ${readAgo}.${chargeByNow ? ` If it stayed parked, it is at about ${chargeByNow} by now.` : ''}`,
          partlyCharged: ({ charge }) => `At ${charge} it should start, with little to spare.`,
          worn: ({ health }) => `The battery is worn: its health is ${health}.`,
          nearEndOfLife: ({ months }) =>
            `The battery has about ${english.counted(months, 'month', 'months')} left.`,
          ageing: ({ health }) => `The battery is ageing: its health is ${health}.`,
          healthy: () => 'The battery is charged and healthy.',
        } as Record<Finding, (facts: VerdictFacts) => string>,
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
          failedStart: () => 'Der letzte Start schlug fehl: Die Batterie brach zu stark ein.',
          likelyDrained: ({ chargeByNow }) =>
            `Ohne Fahrt liegt die Ladung jetzt bei etwa ${chargeByNow}.`,
          wornAndStrained: ({ health }) =>
            `Die Batterie ist verschlissen (Zustand ${health}) und hat kaum Reserven.`,
          flatVoltage: ({ volts }) => `Die Spannung bleibt bei nur ${volts}.`,
          alternatorOver: ({ guessed }) =>
            `Die Spannung war ${guessed ? 'für einen laufenden' : 'bei laufendem'} Motor zu hoch.`,
          alternatorLow: ({ guessed }) =>
            `Die Spannung war ${guessed ? 'für einen laufenden' : 'bei laufendem'} Motor zu niedrig.`,
          chargerOver: () => 'Ein Ladegerät treibt die Spannung zu hoch.',
          noCharging: () => 'Nach dem Start wurde kein Laden erkannt.',
          chargerOff: ({ charge }) =>
            `Das Ladegerät scheint aus zu sein: Die Ladung ist auf ${charge} gesunken.`,
          lowCharge: ({ charge }) => `Die Ladung ist auf ${charge} gesunken.`,
          draining: ({ lowOn }) => `Ohne Fahrt ist die Batterie um den ${lowOn} halb leer.`,
          noSensor: () => 'Dieses Fahrzeug hat noch keinen Sensor.',
          neverRead: () => 'Diese Batterie wurde noch nicht gemessen.',
          stale: ({ readAgo, chargeByNow }) =>
            `Zuletzt ${readAgo} gemessen.${chargeByNow ? ` Ohne Fahrt liegt die Ladung jetzt bei etwa ${chargeByNow}.` : ''}`,
          partlyCharged: ({ charge }) => `Mit ${charge} sollte es starten, aber ohne viel Reserve.`,
          worn: ({ health }) => `Die Batterie ist verschlissen: Der Zustand liegt bei ${health}.`,
          nearEndOfLife: ({ months }) =>
            `Die Batterie hält noch etwa ${german.counted(months, 'Monat', 'Monate')}.`,
          ageing: ({ health }) => `Die Batterie altert: Der Zustand liegt bei ${health}.`,
          healthy: () => 'Die Batterie ist geladen und in Ordnung.',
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
          failedStart: () => 'L’ultimo avvio è fallito: la batteria ha ceduto troppo.',
          likelyDrained: ({ chargeByNow }) =>
            `Se è rimasto fermo, ora la carica è circa ${chargeByNow}.`,
          wornAndStrained: ({ health }) =>
            `La batteria è usurata (salute ${health}) e ha poca riserva.`,
          flatVoltage: ({ volts }) => `La tensione resta a soli ${volts}.`,
          alternatorOver: ({ guessed }) =>
            `La tensione era troppo alta ${guessed ? 'per un' : 'a'} motore acceso.`,
          alternatorLow: ({ guessed }) =>
            `La tensione era troppo bassa ${guessed ? 'per un' : 'a'} motore acceso.`,
          chargerOver: () => 'Un caricabatterie alza troppo la tensione.',
          noCharging: () => 'Nessuna ricarica rilevata dopo l’avvio.',
          chargerOff: ({ charge }) =>
            `Il caricabatterie sembra spento: la carica è scesa a ${charge}.`,
          lowCharge: ({ charge }) => `La carica è scesa a ${charge}.`,
          draining: ({ lowOn }) => `Se resta fermo scende a metà carica. Data prevista: ${lowOn}.`,
          noSensor: () => 'Questo veicolo non ha ancora un sensore.',
          neverRead: () => 'Questa batteria non è ancora stata letta.',
          stale: ({ readAgo, chargeByNow }) =>
            `Ultima lettura ${readAgo}.${chargeByNow ? ` Se è rimasto fermo, ora la carica è circa ${chargeByNow}.` : ''}`,
          partlyCharged: ({ charge }) => `Con ${charge} dovrebbe partire, ma con poca riserva.`,
          worn: ({ health }) => `La batteria è usurata: la salute è ${health}.`,
          nearEndOfLife: ({ months }) =>
            `La batteria durerà ancora circa ${italian.counted(months, 'mese', 'mesi')}.`,
          ageing: ({ health }) => `La batteria invecchia: la salute è ${health}.`,
          healthy: () => 'La batteria è carica e in salute.',
        },
      },
    },
  }),
);
