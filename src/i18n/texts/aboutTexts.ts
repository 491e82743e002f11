import { defineTexts } from '../defineTexts';

export const aboutTexts = defineTexts({
  en: {
    about: {
      title: 'About',
      version: (version: string) => `Version ${version}`,
      help: 'Help',
      support: 'Contact support',
      privacy: 'Privacy policy',
      store: 'Open the store',
      cannotOpen: (address: string) => `No app on this phone opens ${address}`,
      licences: 'Open-source licences',
      licencesIntro:
        'Cranklight is built with this open-source software. Tap a name to read its licence.',
      noNotice: (licence: string) =>
        `Published under the ${licence} licence, with no notice of its own.`,
    },
  },
  de: {
    about: {
      title: 'Über die App',
      version: (version) => `Version ${version}`,
      help: 'Hilfe',
      support: 'Support kontaktieren',
      privacy: 'Datenschutz',
      store: 'Zum Store',
      cannotOpen: (address) => `Keine App auf diesem Handy öffnet ${address}`,
      licences: 'Open-Source-Lizenzen',
      licencesIntro:
        'Cranklight nutzt diese Open-Source-Software. Tippe auf einen Namen, um die Lizenz zu lesen.',
      noNotice: (licence) => `Unter der Lizenz ${licence} veröffentlicht, ohne eigenen Lizenztext.`,
    },
  },
  it: {
    about: {
      title: 'Informazioni',
      version: (version) => `Versione ${version}`,
      help: 'Aiuto',
      support: 'Contatta l’assistenza',
      privacy: 'Informativa sulla privacy',
      store: 'Apri lo store',
      cannotOpen: (address) => `Nessuna app su questo telefono apre ${address}`,
      licences: 'Licenze open source',
      licencesIntro:
        'Cranklight usa questo software open source. Tocca un nome per leggerne la licenza.',
      noNotice: (licence) => `Pubblicato con licenza ${licence}, senza un testo proprio.`,
    },
  },
});
