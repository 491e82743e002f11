import { defineTexts, joinTexts } from '../defineTexts';
import { checkResultTexts } from './checkResultTexts';

export const checkTexts = joinTexts(
  checkResultTexts,
  defineTexts({
    en: {
      check: {
        title: 'Check battery and charging',
        hint: 'A guided test of about two minutes',
        intro:
          'Sit in the vehicle with everything off. The check tells you each step, and moves on by itself.',
        garage: 'Never run an engine in a closed garage.',
        garageDetail: 'Exhaust fumes kill. Be outdoors, in neutral, with the parking brake on.',
        begin: 'Begin the check',
        reconnect: 'Connect again',
        paused: 'The check is paused. It goes on from this step.',
        stepOf: (step: number, steps: number) => `Step ${step} of ${steps}`,
        order: {
          switchOff: 'Switch the engine off',
          unplug: 'Unplug the charger',
          rest: 'Leave everything off',
          start: 'Start the engine',
          idle: 'Let it idle',
          load: 'Turn on the lights and blower',
        },
        why: {
          switchOff: 'The check begins with the battery at rest.',
          unplug: 'A charger would hide what the battery and the alternator can do.',
          rest: 'Measuring the battery at rest.',
          start: 'The check goes on when it sees the start.',
          idle: 'Keep your foot off the pedal. Measuring the charging.',
          load: 'Headlights on, blower at its highest. The voltage should stay in the band.',
        },
        chargingOnly: 'Check only the charging',
        willNotStart: 'It will not start',
        isRunning: 'It is running',
      },
    },
    de: {
      check: {
        title: 'Batterie und Laden prüfen',
        hint: 'Ein geführter Test von etwa zwei Minuten',
        intro:
          'Setz dich ins Fahrzeug und schalte alles aus. Der Test nennt jeden Schritt und geht von selbst weiter.',
        garage: 'Lass nie einen Motor in einer geschlossenen Garage laufen.',
        garageDetail: 'Abgase töten. Steh im Freien, im Leerlauf und mit angezogener Bremse.',
        begin: 'Test beginnen',
        reconnect: 'Erneut verbinden',
        paused: 'Der Test pausiert. Er geht bei diesem Schritt weiter.',
        stepOf: (step, steps) => `Schritt ${step} von ${steps}`,
        order: {
          switchOff: 'Stell den Motor ab',
          unplug: 'Trenne das Ladegerät',
          rest: 'Lass alles aus',
          start: 'Starte den Motor',
          idle: 'Lass ihn im Leerlauf',
          load: 'Schalte Licht und Gebläse ein',
        },
        why: {
          switchOff: 'Der Test beginnt mit der Batterie in Ruhe.',
          unplug: 'Ein Ladegerät würde verdecken, was Batterie und Lichtmaschine leisten.',
          rest: 'Die Batterie wird in Ruhe gemessen.',
          start: 'Der Test geht weiter, sobald er den Start erkennt.',
          idle: 'Gib kein Gas. Das Laden wird gemessen.',
          load: 'Scheinwerfer an, Gebläse auf höchste Stufe. Die Spannung sollte im Band bleiben.',
        },
        chargingOnly: 'Nur das Laden prüfen',
        willNotStart: 'Er startet nicht',
        isRunning: 'Er läuft',
      },
    },
    it: {
      check: {
        title: 'Verifica batteria e ricarica',
        hint: 'Un test guidato di circa due minuti',
        intro:
          'Siediti nel veicolo con tutto spento. Il test indica ogni passo e prosegue da solo.',
        garage: 'Non accendere mai il motore in un garage chiuso.',
        garageDetail: 'I gas di scarico uccidono. Stai all’aperto, in folle e col freno a mano.',
        begin: 'Inizia il test',
        reconnect: 'Riconnetti',
        paused: 'Il test è in pausa. Riprende da questo passo.',
        stepOf: (step, steps) => `Passo ${step} di ${steps}`,
        order: {
          switchOff: 'Spegni il motore',
          unplug: 'Scollega il caricabatterie',
          rest: 'Lascia tutto spento',
          start: 'Avvia il motore',
          idle: 'Lascialo al minimo',
          load: 'Accendi luci e ventola',
        },
        why: {
          switchOff: 'Il test inizia con la batteria a riposo.',
          unplug: 'Un caricabatterie nasconderebbe la resa di batteria e alternatore.',
          rest: 'Misura della batteria a riposo.',
          start: 'Il test prosegue appena rileva l’avvio.',
          idle: 'Non accelerare. Misura della ricarica.',
          load: 'Fari accesi, ventola al massimo. La tensione deve restare nella fascia.',
        },
        chargingOnly: 'Verifica solo la ricarica',
        willNotStart: 'Non parte',
        isRunning: 'È acceso',
      },
    },
  }),
);
