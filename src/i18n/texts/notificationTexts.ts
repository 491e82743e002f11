import { defineTexts, joinTexts } from '../defineTexts';
import { backgroundTexts } from './backgroundTexts';

const ownTexts = defineTexts({
  en: {
    notifications: {
      deadlinesDue: (count: number) => `${count} deadlines are due`,
      mailedInstead: 'You are reminded by mail instead.',
      notMailedEither: 'Mail is turned off in Settings too, so nothing will remind you.',
    },
    settings: {
      alerts: 'Alert notifications',
      warnings: 'Warnings and mail',
      togglesOn: (on: number, all: number) => `${on} of ${all} on`,
      togglesHint: 'A toggle silences the notification. The alert is still listed.',
      warning: {
        drainForecast: 'Recharge warning',
        noRecentReading: 'No reading for 7 days',
        alertMail: 'Mail for critical alerts',
        deadlineMail: 'Mail for due deadlines',
      },
      notificationsOff: 'Notifications are not allowed on this phone.',
      allow: 'Allow',
    },
  },
  de: {
    notifications: {
      deadlinesDue: (count) => `${count} Termine sind fällig`,
      mailedInstead: 'Du wirst stattdessen per E-Mail erinnert.',
      notMailedEither: 'Auch E-Mails sind in den Einstellungen aus. Du wirst also nicht erinnert.',
    },
    settings: {
      alerts: 'Mitteilungen bei Alarm',
      warnings: 'Hinweise und E-Mail',
      togglesOn: (on, all) => `${on} von ${all} an`,
      togglesHint: 'Ein Schalter stellt die Mitteilung stumm. Der Alarm bleibt in der Liste.',
      warning: {
        drainForecast: 'Hinweis zum Nachladen',
        noRecentReading: '7 Tage ohne Messung',
        alertMail: 'E-Mail bei kritischen Alarmen',
        deadlineMail: 'E-Mail bei fälligen Terminen',
      },
      notificationsOff: 'Mitteilungen sind auf diesem Handy nicht erlaubt.',
      allow: 'Erlauben',
    },
  },
  it: {
    notifications: {
      deadlinesDue: (count) => `${count} scadenze in arrivo`,
      mailedInstead: 'Riceverai i promemoria per e-mail.',
      notMailedEither:
        'Anche le e-mail sono disattivate nelle Impostazioni: non riceverai promemoria.',
    },
    settings: {
      alerts: 'Notifiche degli avvisi',
      warnings: 'Promemoria ed e-mail',
      togglesOn: (on, all) => `Attive: ${on} su ${all}`,
      togglesHint: 'Un interruttore silenzia la notifica. L’avviso resta in elenco.',
      warning: {
        drainForecast: 'Promemoria di ricarica',
        noRecentReading: '7 giorni senza letture',
        alertMail: 'E-mail per avvisi critici',
        deadlineMail: 'E-mail per le scadenze',
      },
      notificationsOff: 'Le notifiche non sono consentite su questo telefono.',
      allow: 'Consenti',
    },
  },
});

export const notificationTexts = joinTexts(ownTexts, backgroundTexts);
