import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const teamTexts = defineTexts({
  en: {
    invitation: {
      someone: 'Someone',
      shared: (who: string, count: number) => `${who} shared ${english.vehicles(count)} with you`,
      asManager: 'As a manager, also of vehicles that are added later.',
      asViewer:
        'Until you accept, they learn nothing of you, and you get no deadlines or warnings.',
      accept: 'Accept',
      decline: 'Decline',
      block: 'Block',
      accepted: (count: number) => `${english.vehicles(count)} accepted`,
      declineEffect: 'The vehicles leave your list. Their owner can invite you again.',
      blockEffect:
        'The vehicles leave your list, and later invites from this owner never reach you. You can lift the block under People.',
      leftOut: {
        deadlines: 'Shared deadlines show once you accept',
        sensors: 'Shared vehicles are read once you accept',
        warnings: 'You are warned of faults once you accept',
        members: 'The other members show once you accept',
      },
    },
    sale: {
      title: 'Bought this vehicle or sensor?',
      advice:
        'Ask the seller to open the vehicle in Cranklight and tap “Unpair sensor”, or delete it. If you cannot reach them, support can release the sensor: give them its serial.',
      contact: 'Contact support',
    },
    people: {
      title: 'People',
      none: 'Nobody else has access',
      noneHint:
        'A manager looks after all your vehicles with you. Invite a driver from a vehicle’s Sharing.',
      allVehicles: 'all vehicles',
      pending: 'pending',
      somePending: (count: number) => `${count} pending`,
      addManager: 'Add a manager',
      managerRights:
        'A manager does all that you do, on your present and future vehicles. Only you add and delete vehicles, and name managers.',
      ownerChanges: 'Only the owner names and removes managers.',
      resend: 'Resend the invite',
      changeVehicles: 'Change vehicles',
      handOver: 'Hand to another address',
      handOverConfirm: 'Hand over',
      handOverEffect: (who: string) =>
        `The new address is invited in the same role to the same vehicles, and ${who} loses them.`,
      isManager: (email: string) => `${email} is a manager`,
      handedOver: (from: string, to: string) => `${to} takes over from ${from}`,
      removeFromAll: 'Remove from all',
      removeEffect: 'The vehicles leave their phones. What they added stays.',
      vehiclesChanged: (added: number, removed: number) =>
        `${english.vehicles(added)} added, ${removed} removed`,
      sharedWithYou: 'Shared with you',
      leaveFleet: 'Leave all',
      leaveFleetOf: (who: string) => `Leave all vehicles of ${who}`,
      leaveFleetEffect: 'They leave your phones. Only a new invite brings them back.',
      blocked: 'Blocked',
      unblock: 'Unblock',
      unblocked: (who: string) => `${who} can invite you again`,
    },
  },
  de: {
    invitation: {
      someone: 'Jemand',
      shared: (who, count) => `${who} teilt ${german.vehicles(count)} mit dir`,
      asManager: 'Als Verwalter, auch für Fahrzeuge, die später dazukommen.',
      asViewer:
        'Bis du annimmst, erfährt niemand von dir, und du erhältst weder Termine noch Warnungen.',
      accept: 'Annehmen',
      decline: 'Ablehnen',
      block: 'Blockieren',
      accepted: (count) => `${german.vehicles(count)} angenommen`,
      declineEffect: 'Die Fahrzeuge verlassen deine Liste. Der Besitzer kann dich erneut einladen.',
      blockEffect:
        'Die Fahrzeuge verlassen deine Liste, und weitere Einladungen dieses Besitzers erreichen dich nicht. Unter „Personen“ hebst du das wieder auf.',
      leftOut: {
        deadlines: 'Geteilte Termine siehst du nach dem Annehmen',
        sensors: 'Geteilte Fahrzeuge werden nach dem Annehmen gemessen',
        warnings: 'Warnungen erhältst du nach dem Annehmen',
        members: 'Die anderen Mitglieder siehst du nach dem Annehmen',
      },
    },
    sale: {
      title: 'Fahrzeug oder Sensor gekauft?',
      advice:
        'Bitte den Verkäufer, das Fahrzeug in Cranklight zu öffnen und „Sensor entkoppeln“ zu tippen oder es zu löschen. Erreichst du ihn nicht, gibt der Support den Sensor frei: Nenne dazu die Seriennummer.',
      contact: 'Support kontaktieren',
    },
    people: {
      title: 'Personen',
      none: 'Niemand sonst hat Zugriff',
      noneHint:
        'Ein Verwalter betreut alle deine Fahrzeuge mit dir. Fahrer lädst du beim Fahrzeug unter „Teilen“ ein.',
      allVehicles: 'alle Fahrzeuge',
      pending: 'offen',
      somePending: (count) => `${count} offen`,
      addManager: 'Verwalter ernennen',
      managerRights:
        'Ein Verwalter darf bei deinen jetzigen und künftigen Fahrzeugen, was du darfst. Nur du legst Fahrzeuge an, löschst sie und ernennst Verwalter.',
      ownerChanges: 'Nur der Besitzer ernennt und entfernt Verwalter.',
      resend: 'Einladung erneut senden',
      changeVehicles: 'Fahrzeuge ändern',
      handOver: 'An andere Adresse übergeben',
      handOverConfirm: 'Übergeben',
      handOverEffect: (who) =>
        `Die neue Adresse wird in derselben Rolle zu denselben Fahrzeugen eingeladen, und ${who} verliert sie.`,
      isManager: (email) => `${email} ist Verwalter`,
      handedOver: (from, to) => `${to} übernimmt von ${from}`,
      removeFromAll: 'Überall entfernen',
      removeEffect: 'Die Fahrzeuge verlassen die Handys der Person. Ihre Einträge bleiben.',
      vehiclesChanged: (added, removed) =>
        `${german.vehicles(added)} hinzugefügt, ${removed} entfernt`,
      sharedWithYou: 'Mit dir geteilt',
      leaveFleet: 'Alle verlassen',
      leaveFleetOf: (who) => `Alle Fahrzeuge von ${who} verlassen`,
      leaveFleetEffect: 'Sie verlassen deine Handys. Nur eine neue Einladung bringt sie zurück.',
      blocked: 'Blockiert',
      unblock: 'Aufheben',
      unblocked: (who) => `${who} kann dich wieder einladen`,
    },
  },
  it: {
    invitation: {
      someone: 'Qualcuno',
      shared: (who, count) => `${who} condivide con te ${italian.vehicles(count)}`,
      asManager: 'Come gestore, anche dei veicoli aggiunti in seguito.',
      asViewer: 'Finché non accetti, nessuno sa di te e non ricevi scadenze né avvisi.',
      accept: 'Accetta',
      decline: 'Rifiuta',
      block: 'Blocca',
      accepted: (count) => italian.counted(count, 'veicolo accettato', 'veicoli accettati'),
      declineEffect: 'I veicoli lasciano il tuo elenco. Il proprietario può invitarti di nuovo.',
      blockEffect:
        'I veicoli lasciano il tuo elenco e altri inviti di questo proprietario non ti arriveranno. Puoi togliere il blocco in “Persone”.',
      leftOut: {
        deadlines: 'Vedrai le scadenze condivise dopo aver accettato',
        sensors: 'I veicoli condivisi si leggono dopo aver accettato',
        warnings: 'Riceverai gli avvisi dopo aver accettato',
        members: 'Vedrai gli altri membri dopo aver accettato',
      },
    },
    sale: {
      title: 'Hai comprato il veicolo o il sensore?',
      advice:
        'Chiedi al venditore di aprire il veicolo in Cranklight e toccare “Dissocia sensore”, o di eliminarlo. Se non riesci a contattarlo, l’assistenza può liberare il sensore: indica il seriale.',
      contact: 'Contatta l’assistenza',
    },
    people: {
      title: 'Persone',
      none: 'Nessun altro ha accesso',
      noneHint:
        'Un gestore si occupa con te di tutti i tuoi veicoli. Invita un autista da “Condivisione”, nel veicolo.',
      allVehicles: 'tutti i veicoli',
      pending: 'in attesa',
      somePending: (count) => `${count} in attesa`,
      addManager: 'Nomina un gestore',
      managerRights:
        'Un gestore fa ciò che fai tu, sui tuoi veicoli presenti e futuri. Solo tu aggiungi ed elimini veicoli e nomini i gestori.',
      ownerChanges: 'Solo il proprietario nomina e rimuove i gestori.',
      resend: 'Invia di nuovo l’invito',
      changeVehicles: 'Cambia veicoli',
      handOver: 'Passa a un altro indirizzo',
      handOverConfirm: 'Passa',
      handOverEffect: (who) =>
        `Il nuovo indirizzo è invitato con lo stesso ruolo agli stessi veicoli, e ${who} li perde.`,
      isManager: (email) => `${email} è gestore`,
      handedOver: (from, to) => `${to} subentra a ${from}`,
      removeFromAll: 'Rimuovi da tutti',
      removeEffect: 'I veicoli lasciano i suoi telefoni. Ciò che ha aggiunto resta.',
      vehiclesChanged: (added, removed) => `Veicoli aggiunti: ${added}, rimossi: ${removed}`,
      sharedWithYou: 'Condivisi con te',
      leaveFleet: 'Lascia tutti',
      leaveFleetOf: (who) => `Lascia tutti i veicoli di ${who}`,
      leaveFleetEffect: 'Lasciano i tuoi telefoni. Solo un nuovo invito li riporta.',
      blocked: 'Bloccati',
      unblock: 'Sblocca',
      unblocked: (who) => `${who} può invitarti di nuovo`,
    },
  },
});
