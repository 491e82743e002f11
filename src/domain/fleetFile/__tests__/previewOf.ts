import { randomUUID } from 'node:crypto';
import { STORY_OWNER, STORY_START } from '../../../../test/support/vehicleStory';
import { applyToView } from '../../../data/sync/queuedView';
import { wordingFor } from '../../../i18n/wording';
import { parseWrite } from '../../../protocol/settleWrites';
import type { Vehicle } from '../../records/vehicle';
import { previewImport } from '../previewImport';

export async function previewOf(file: string | Uint8Array, fleet: Vehicle[] = []) {
  const context = {
    fleet,
    actor: STORY_OWNER,
    currentYear: 2027,
    titles: wordingFor('en').field,
    newId: randomUUID,
  };
  return (await previewImport(Buffer.from(file), context)).rows;
}

/** The fleet after the file is imported. */
export async function imported(file: string, fleet: Vehicle[] = []) {
  const view = {
    profile: STORY_OWNER,
    vehicles: new Map(fleet.map((vehicle) => [vehicle.id, vehicle])),
  };
  for (const change of (await previewOf(file, fleet)).flatMap(({ changes }) => changes)) {
    const write = parseWrite(
      { ...change, id: randomUUID(), updatedAt: new Date(STORY_START).toISOString() },
      STORY_START,
    );
    applyToView(view, write, { now: STORY_START, skewMs: 0 });
  }
  return [...view.vehicles.values()];
}
