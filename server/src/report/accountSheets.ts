import { roleOfMember } from '../../../src/domain/access/rights';
import { pendingInvitesOf } from '../../../src/domain/records/vehicle';
import type { ReportScope } from './reportScope';
import type { Cell } from './sheetXml';
import type { SheetSource } from './workbookStream';

/** More would make a row taller than a screen. */
const MOST_VEHICLES_NAMED = 30;

export function peopleSheet({ t, vehicles }: ReportScope): SheetSource {
  async function* batches(): AsyncGenerator<Cell[][]> {
    const people = new Map<string, { cells: Cell[]; count: number; names: string[] }>();
    function note(id: string, cells: Cell[], vehicleName: string): void {
      const key = JSON.stringify([id, cells]);
      const person = people.get(key) ?? { cells, count: 0, names: [] };
      if (++person.count <= MOST_VEHICLES_NAMED) person.names.push(vehicleName);
      people.set(key, person);
    }

    for await (const batch of vehicles()) {
      for (const vehicle of batch) {
        for (const member of vehicle.members) {
          const name = member.displayName || t.sharing.unnamed;
          note(
            member.userId,
            [name, member.email, t.sharing.role[roleOfMember(member)]],
            vehicle.name,
          );
        }
        for (const invite of pendingInvitesOf(vehicle)) {
          note(
            invite.email,
            [t.report.invited, invite.email, t.sharing.role[roleOfMember(invite)]],
            vehicle.name,
          );
        }
      }
    }
    yield [...people.values()].map(({ cells, count, names }) => {
      const more = count > names.length ? ` ${t.common.andMore(count - names.length)}` : '';
      return [...cells, count, names.join(', ') + more];
    });
  }

  const { heading, sheet } = t.report;
  const columns = [
    { heading: t.field.name, width: 26 },
    { heading: t.field.email, width: 38 },
    { heading: heading.role, width: 14 },
    { heading: sheet.vehicles, width: 8 },
    { heading: heading.accessTo, width: 70 },
  ];
  return { name: sheet.people, columns, batches: batches() };
}

export function aboutSheet({ t, actor, query, now, timeCell }: ReportScope): SheetSource {
  const { heading, sheet, allTime, explanation } = t.report;
  async function* batches(): AsyncGenerator<Cell[][]> {
    yield [
      [t.field.email, actor.email],
      [t.field.name, actor.displayName || t.sharing.unnamed],
      [t.report.from, query.from ? { day: query.from } : allTime],
      [t.report.to, query.to ? { day: query.to } : allTime],
      [heading.madeAt, timeCell(now)],
      [heading.timeZone, query.timeZone],
      [t.field.notes, explanation],
    ];
  }
  const columns = [
    { heading: 'Cranklight', width: 20 },
    { heading: t.report.title, width: 80 },
  ];
  return { name: sheet.about, columns, batches: batches() };
}
