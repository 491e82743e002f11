import type { VehicleAlert, VehicleDeadline } from '../../../src/domain/fleet/acrossFleet';
import type { Member } from '../../../src/domain/records/member';
import type { LanguageCode } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { alertSummary, alertTitle } from '../../../src/i18n/alertText';
import { detailLine } from '../../../src/i18n/formats';
import { serverWordingFor } from '../../../src/i18n/serverWording';
import type { Letter } from './mailer';
import type { MailTopic } from './unsubscribeLink';

const MOST_LINES = 200;

/** Users' text cannot start a line, and so cannot pass for ours. */
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function letter(
  language: LanguageCode,
  subject: string,
  lines: string[],
  closing: string[],
): Letter {
  const shown = lines.slice(0, MOST_LINES).map((line) => `- ${oneLine(line)}`);
  if (lines.length > MOST_LINES) {
    shown.push(serverWordingFor(language).common.andMore(lines.length - MOST_LINES));
  }
  return { subject: oneLine(subject), text: [shown.join('\n'), ...closing].join('\n\n') };
}

export function inviteLetter(
  language: LanguageCode,
  items: { name: string; owner: Member; manages?: boolean }[],
): Letter {
  const { mail } = serverWordingFor(language);
  const lines = items.map(({ name, owner: { displayName } }) =>
    displayName ? mail.sharedBy(name, displayName) : name,
  );
  const { displayName, userId } = items[0]!.owner;
  const ofOneOwner = items.every(({ owner }) => owner.userId === userId);
  if (ofOneOwner && items[0]!.manages) {
    return letter(language, mail.managerSubject(displayName), lines, [mail.managerClosing]);
  }
  const subject = mail.inviteSubject(items.length, ofOneOwner ? displayName : '');
  return letter(language, subject, lines, [mail.inviteClosing]);
}

const lineAbout = ({ name, plate }: Vehicle, text: string): string =>
  plate ? `${name} (${plate}): ${text}` : `${name}: ${text}`;

export function alertLetter(language: LanguageCode, items: readonly VehicleAlert[]): Letter {
  const t = serverWordingFor(language);
  const lines = items.map(({ vehicle, alert }) =>
    lineAbout(vehicle, `${alertTitle(t, alert)}, ${alertSummary(t, alert, vehicle)}`),
  );
  const { vehicle, alert } = items[0]!;
  const subject =
    items.length === 1
      ? lineAbout(vehicle, `${alertTitle(t, alert)}, ${t.format.alertValue(alert)}`)
      : t.mail.alertsSubject(items.length);
  return letter(language, subject, lines, []);
}

export function deadlineLetter(language: LanguageCode, items: readonly VehicleDeadline[]): Letter {
  const { deadlines, notifications, format } = serverWordingFor(language);
  const lines = items.map(({ vehicle, deadline }) =>
    lineAbout(vehicle, `${deadline.title}. ${deadlines.dueOn(format.date(deadline.dueDate))}`),
  );
  const subject = items.length === 1 ? lines[0]! : notifications.deadlinesDue(items.length);
  return letter(language, subject, lines, []);
}

/** Each vehicle is one that a phone was watching, which tells the reader where that phone is. */
export function watchLetter(
  language: LanguageCode,
  items: readonly { vehicle: Vehicle }[],
): Letter {
  const { mail } = serverWordingFor(language);
  const lines = items.map(({ vehicle: { name, plate, group } }) =>
    mail.watchMissed(detailLine([name, plate, group])),
  );
  return letter(language, mail.watchSubject, lines, [mail.watchAdvice]);
}

/** Adds how to stop such mail: in the app and, if the server has a public address, with one click. */
export function withWayOut(
  { subject, text }: Letter,
  language: LanguageCode,
  topic: MailTopic,
  unsubscribeUrl: string | undefined,
): Letter {
  const { mail } = serverWordingFor(language);
  const inApp = `${text}\n\n${mail.turnOff(pathToToggle(language, topic))}`;
  if (!unsubscribeUrl) return { subject, text: inApp };
  return {
    subject,
    text: `${inApp}\n${mail.orUnsubscribe} ${unsubscribeUrl}`,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

export function pathToToggle(language: LanguageCode, topic: MailTopic): string {
  const { settings } = serverWordingFor(language);
  return [settings.title, settings.warnings, settings.warning[topic]].join(' > ');
}
