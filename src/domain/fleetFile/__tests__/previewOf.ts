import { randomUUID } from 'node:crypto';
import { STORY_OWNER, STORY_START } from '../../../../test/support/vehicleStory';
import { applyToView } from '../../../data/sync/queuedView';
import { deadlineTitling } from '../../../i18n/deadlineTitles';
import { wordingFor } from '../../../i18n/wording';
import { parseWrite } from '../../../protocol/settleWrites';
import type { Change } from '../../../protocol/write';
import type { LanguageCode } from '../../records/profile';
import type { Vehicle } from '../../records/vehicle';
import { readFleetTables } from '../fleetTables';
import { NO_CHOICES, type ImportChoices } from '../importChoices';
import { previewImport } from '../previewImport';

type Options = Partial<ImportChoices> & { language?: LanguageCode };

const today = '2027-01-08';

export const tablesOf = (file: string | Uint8Array) => readFleetTables(Buffer.from(file), today);

export async function previewOf(
  file: string | Uint8Array,
  fleet: Vehicle[] = [],
  { language = 'en', ...choices }: Options = {},
) {
  const context = {
    fleet,
    actor: STORY_OWNER,
    today,
    newId: randomUUID,
    ...deadlineTitling(wordingFor(language)),
  };
  return previewImport(await tablesOf(file), { ...NO_CHOICES, ...choices }, context);
}

/** Each row's first fault, or else its status. */
export async function outcomesOf(...given: Parameters<typeof previewOf>) {
  return (await previewOf(...given)).map(({ status, faults }) => faults[0]?.code ?? status);
}

export function changedBy(changes: Change[], fleet: Vehicle[]) {
  const view = {
    profile: STORY_OWNER,
    vehicles: new Map(fleet.map((vehicle) => [vehicle.id, vehicle])),
  };
  for (const change of changes) {
    const write = parseWrite(
      { ...change, id: randomUUID(), updatedAt: new Date(STORY_START).toISOString() },
      STORY_START,
    );
    applyToView(view, write, { now: STORY_START, skewMs: 0 });
  }
  return [...view.vehicles.values()];
}

/** The fleet after the file is imported. */
export async function imported(
  file: string | Uint8Array,
  fleet: Vehicle[] = [],
  options?: Options,
) {
  return changedBy(
    (await previewOf(file, fleet, options)).flatMap(({ changes }) => changes),
    fleet,
  );
}
