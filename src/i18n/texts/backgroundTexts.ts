import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const backgroundTexts = defineTexts({
  en: {
    watch: {
      whenItReads:
        'Cranklight reads the sensor when you open it nearby, and now and then in the background if your phone allows, but never while the phone is away from the vehicle.',
      background: 'Background checks',
      backgroundSwitch: 'Check while the app is closed',
      backgroundHint:
        'Cranklight syncs, reads the sensors in range and notifies you. Your phone decides when: 15 minutes apart at best, on an iPhone often only overnight, and only with a connection.',
      off: 'Off',
      notRunYet: 'On, not run yet',
      lastRun: (when: string) => `Last run: ${when}`,
      synced: 'Synced',
      notSynced: 'Could not sync',
      sensorsRead: (count: number) => `${english.counted(count, 'sensor', 'sensors')} read`,
      restricted: 'This phone does not let Cranklight run in the background.',
    },
  },
  de: {
    watch: {
      whenItReads:
        'Cranklight misst, wenn du die App in der Nähe öffnest, und ab und zu im Hintergrund, falls dein Handy es zulässt, aber nie, solange das Handy nicht beim Fahrzeug ist.',
      background: 'Prüfen im Hintergrund',
      backgroundSwitch: 'Bei geschlossener App prüfen',
      backgroundHint:
        'Cranklight synchronisiert, misst die Sensoren in Reichweite und benachrichtigt dich. Wann, entscheidet dein Handy: bestenfalls alle 15 Minuten, auf dem iPhone oft nur nachts, und nur mit Verbindung.',
      off: 'Aus',
      notRunYet: 'An, noch nicht gelaufen',
      lastRun: (when) => `Zuletzt: ${when}`,
      synced: 'Synchronisiert',
      notSynced: 'Nicht synchronisiert',
      sensorsRead: (count) => `${german.counted(count, 'Sensor', 'Sensoren')} gemessen`,
      restricted: 'Dieses Handy lässt Cranklight nicht im Hintergrund laufen.',
    },
  },
  it: {
    watch: {
      whenItReads:
        'Cranklight legge il sensore quando la apri nelle vicinanze, e ogni tanto in background se il telefono lo consente, ma mai quando il telefono è lontano dal veicolo.',
      background: 'Controlli in background',
      backgroundSwitch: 'Controlla ad app chiusa',
      backgroundHint:
        'Cranklight sincronizza, legge i sensori a portata e ti avvisa. Quando, lo decide il telefono: al massimo ogni 15 minuti, su iPhone spesso solo di notte, e solo con una connessione.',
      off: 'Disattivati',
      notRunYet: 'Attivi, non ancora eseguiti',
      lastRun: (when) => `Ultimo: ${when}`,
      synced: 'Sincronizzato',
      notSynced: 'Non sincronizzato',
      sensorsRead: (count) => italian.counted(count, 'sensore letto', 'sensori letti'),
      restricted: 'Questo telefono non lascia funzionare Cranklight in background.',
    },
  },
});
