import { english, german, italian } from '../counts';
import { defineTexts } from '../defineTexts';

export const sharingTexts = defineTexts({
  en: {
    sharing: {
      title: 'Sharing',
      members: 'Members',
      role: { manager: 'Manager', owner: 'Owner', viewer: 'Viewer' },
      you: 'You',
      unnamed: 'No name given',
      pending: 'Pending invites',
      pendingHint: 'Has not accepted yet',
      invite: 'Invite',
      inviteTitle: 'Invite a viewer',
      viewerRights: 'Viewers see the data, take readings, acknowledge alerts and add deadlines.',
      send: 'Send invite',
      invited: (email: string) => `Invite sent to ${email}`,
      remove: 'Remove',
      removeMember: 'Remove member',
      removeOne: (who: string) => `Remove ${who}`,
      revokeOne: (email: string) => `Revoke the invite of ${email}`,
      removeEffect: 'They no longer see this vehicle. What they added stays.',
      removeFrom: (who: string, count: number) => `Remove ${who} from ${english.vehicles(count)}?`,
      removed: (who: string) => `${who} was removed`,
      nobody: 'These vehicles are not shared with anyone.',
      leave: 'Leave vehicle',
      leaveEffect: 'You no longer see this vehicle, unless its owner invites you again.',
      nameFirst: 'The invitation names you, and so does each vehicle that you share.',
      nameRule: 'Enter a name of 1 to 60 characters',
      nameExample: 'Depot office',
      alreadyMember: (email: string) => `${email} has access already, so no mail was sent`,
      revoked: (email: string) => `Invite of ${email} revoked`,
      gone: 'This vehicle is no longer here',
      goneHint: 'It was deleted on another phone, or is no longer shared with you.',
      toVehicles: 'Back to vehicles',
    },
    mail: {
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
    },
  },
  de: {
    sharing: {
      title: 'Teilen',
      members: 'Mitglieder',
      role: { manager: 'Verwalter', owner: 'Besitzer', viewer: 'Betrachter' },
      you: 'Du',
      unnamed: 'Ohne Namen',
      pending: 'Offene Einladungen',
      pendingHint: 'Noch nicht angenommen',
      invite: 'Einladen',
      inviteTitle: 'Betrachter einladen',
      viewerRights: 'Betrachter sehen die Daten, messen, bestätigen Alarme und legen Termine an.',
      send: 'Einladung senden',
      invited: (email) => `Einladung an ${email} gesendet`,
      remove: 'Entfernen',
      removeMember: 'Mitglied entfernen',
      removeOne: (who) => `${who} entfernen`,
      revokeOne: (email) => `Einladung an ${email} zurückziehen`,
      removeEffect: 'Die Person sieht das Fahrzeug nicht mehr. Ihre Einträge bleiben.',
      removeFrom: (who, count) => `${who} von ${german.vehiclesDative(count)} entfernen?`,
      removed: (who) => `${who} wurde entfernt`,
      nobody: 'Diese Fahrzeuge sind mit niemandem geteilt.',
      leave: 'Fahrzeug verlassen',
      leaveEffect: 'Du siehst das Fahrzeug nicht mehr, außer der Besitzer lädt dich erneut ein.',
      nameFirst: 'Dein Name steht in der Einladung und bei jedem Fahrzeug, das du teilst.',
      nameRule: 'Gib einen Namen mit 1 bis 60 Zeichen ein',
      nameExample: 'Fuhrparkbüro',
      alreadyMember: (email) => `${email} hat schon Zugriff, daher ging keine E-Mail hinaus`,
      revoked: (email) => `Einladung an ${email} zurückgezogen`,
      gone: 'Dieses Fahrzeug ist nicht mehr da',
      goneHint: 'Es wurde auf einem anderen Handy gelöscht oder wird nicht mehr mit dir geteilt.',
      toVehicles: 'Zu den Fahrzeugen',
    },
    mail: {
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
    },
  },
  it: {
    sharing: {
      title: 'Condivisione',
      members: 'Membri',
      role: { manager: 'Gestore', owner: 'Proprietario', viewer: 'Osservatore' },
      you: 'Tu',
      unnamed: 'Senza nome',
      pending: 'Inviti in attesa',
      pendingHint: 'Non ha ancora accettato',
      invite: 'Invita',
      inviteTitle: 'Invita un osservatore',
      viewerRights:
        'Gli osservatori vedono i dati, fanno letture, confermano avvisi e aggiungono scadenze.',
      send: 'Invia invito',
      invited: (email) => `Invito inviato a ${email}`,
      remove: 'Rimuovi',
      removeMember: 'Rimuovi membro',
      removeOne: (who) => `Rimuovi ${who}`,
      revokeOne: (email) => `Revoca l’invito di ${email}`,
      removeEffect: 'Non vedrà più questo veicolo. Ciò che ha aggiunto resta.',
      removeFrom: (who, count) => `Rimuovere ${who} da ${italian.vehicles(count)}?`,
      removed: (who) => `${who} non ha più accesso`,
      nobody: 'Questi veicoli non sono condivisi con nessuno.',
      leave: 'Lascia il veicolo',
      leaveEffect: 'Non vedrai più questo veicolo, salvo un nuovo invito del proprietario.',
      nameFirst: 'Il tuo nome compare nell’invito e su ogni veicolo che condividi.',
      nameRule: 'Inserisci un nome da 1 a 60 caratteri',
      nameExample: 'Ufficio flotta',
      alreadyMember: (email) => `${email} ha già accesso: nessuna e-mail inviata`,
      revoked: (email) => `Invito di ${email} revocato`,
      gone: 'Questo veicolo non c’è più',
      goneHint: 'È stato eliminato su un altro telefono o non è più condiviso con te.',
      toVehicles: 'Torna ai veicoli',
    },
    mail: {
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
    },
  },
});
