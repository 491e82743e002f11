import { defineTexts } from '../defineTexts';

export const alertNoteTexts = defineTexts({
  en: {
    alertNote: {
      add: 'Add a note',
      edit: 'Edit your note',
      label: 'Note',
      example: 'e.g. Charged overnight',
      hint: 'Everyone who shares this vehicle sees it, with your name and the time.',
      rule: (most: number) => `Use at most ${most} characters.`,
      author: {
        you: 'You',
        owner: 'The owner',
        manager: 'A manager',
        viewer: 'A viewer',
        former: 'A former member',
      },
    },
  },
  de: {
    alertNote: {
      add: 'Notiz hinzufügen',
      edit: 'Deine Notiz ändern',
      label: 'Notiz',
      example: 'z. B. Über Nacht geladen',
      hint: 'Alle, die dieses Fahrzeug teilen, sehen sie mit deinem Namen und der Uhrzeit.',
      rule: (most) => `Höchstens ${most} Zeichen.`,
      author: {
        you: 'Du',
        owner: 'Der Besitzer',
        manager: 'Ein Verwalter',
        viewer: 'Ein Mitglied',
        former: 'Ein früheres Mitglied',
      },
    },
  },
  it: {
    alertNote: {
      add: 'Aggiungi una nota',
      edit: 'Modifica la tua nota',
      label: 'Nota',
      example: 'es. Caricata di notte',
      hint: 'La vede chiunque condivida il veicolo, con il tuo nome e l’ora.',
      rule: (most) => `Al massimo ${most} caratteri.`,
      author: {
        you: 'Tu',
        owner: 'Il proprietario',
        manager: 'Un gestore',
        viewer: 'Un osservatore',
        former: 'Un ex membro',
      },
    },
  },
});
