import type { Actor } from '../../../src/domain/records/profile';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import type { EndpointInput } from '../../../src/protocol/endpoints';
import { applyOnlineChange, type OnlineChangeName } from '../../../src/protocol/onlineChanges';
import type { Queryable } from '../database/pool';
import { announceChanges } from '../mail/announceChanges';
import { checkOutVehicles } from './checkOutVehicles';

/** Runs a route's rule on these vehicles, and stores and returns those that it gives. */
export async function changeOnline<Name extends OnlineChangeName>(
  db: Queryable,
  name: Name,
  call: EndpointInput<Name> & { actor: Actor; usedElsewhere?: boolean },
  ids: readonly string[],
  at: number,
): Promise<Vehicle[]> {
  const { actor, usedElsewhere } = call;
  const { vehicles, save } = await checkOutVehicles(db, ids, actor.id);
  const changed = applyOnlineChange(name, call, { vehicles, usedElsewhere, actor, at });
  await announceChanges(db, await save(changed), actor, at);
  return changed;
}
