import type { Alert } from '../../../src/domain/records/alert';
import type { Deadline } from '../../../src/domain/records/deadline';
import type { Member } from '../../../src/domain/records/member';
import type { LanguageCode } from '../../../src/domain/records/profile';
import { wordingFor } from '../../../src/i18n/wording';
import type { Letter } from './mailer';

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
    shown.push(wordingFor(language).common.andMore(lines.length - MOST_LINES));
  }
  return { subject: oneLine(subject), text: [shown.join('\n'), ...closing].join('\n\n') };
}

export function signInLetter(language: LanguageCode, code: string): Letter {
  const { mail } = wordingFor(language);
  return { subject: mail.codeSubject(code), text: mail.codeBody(code) };
}

export function inviteLetter(
  language: LanguageCode,
  items: { name: string; owner: Member }[],
): Letter {
  const { mail } = wordingFor(language);
  const lines = items.map(({ name, owner: { displayName } }) =>
    displayName ? mail.sharedBy(name, displayName) : name,
  );
  return letter(language, mail.inviteSubject(items.length), lines, [mail.inviteClosing]);
}

export function alertLetter(
  language: LanguageCode,
  items: { name: string; alert: Alert }[],
): Letter {
  const { mail, alerts, format } = wordingFor(language);
  const lines = items.map(({ name, alert }) => {
    const line = `${name}: ${alerts.title[alert.type]}, ${format.alertValue(alert)}`;
    return alert.recoveredAt === null ? line : `${line} (${alerts.recovered})`;
  });
  const advice = [...new Set(items.map(({ alert }) => alert.type))].map(
    (type) => `${alerts.title[type]}: ${alerts.meaning[type]} ${alerts.advice[type]}`,
  );
  const subject = items.length === 1 ? lines[0]! : mail.alertsSubject(items.length);
  return letter(language, subject, lines, [...advice, howToTurnOff(language, 'alertMail')]);
}

export function deadlineLetter(
  language: LanguageCode,
  items: { name: string; deadline: Deadline }[],
): Letter {
  const { deadlines, notifications, format } = wordingFor(language);
  const lines = items.map(
    ({ name, deadline }) =>
      `${name}: ${deadline.title}. ${deadlines.dueOn(format.date(deadline.dueDate))}`,
  );
  const subject = items.length === 1 ? lines[0]! : notifications.deadlinesDue(items.length);
  return letter(language, subject, lines, [howToTurnOff(language, 'deadlineMail')]);
}

function howToTurnOff(language: LanguageCode, topic: 'alertMail' | 'deadlineMail'): string {
  const { mail, settings } = wordingFor(language);
  return mail.turnOff([settings.title, settings.warnings, settings.warning[topic]].join(' > '));
}
