import { knownSerialOf, type Vehicle } from '../../records/vehicle';

interface SerialClaim {
  label: string;
  serial?: string;
  /** None for a new one. */
  vehicle?: Vehicle;
}

/**
 * The rows whose serial another vehicle would still have after the import, each with that vehicle's
 * name. It is the state afterwards that counts, so a file can swap two serials or hand one on.
 */
export function serialClashes<Row extends SerialClaim>(
  rows: readonly Row[],
  fleet: readonly Vehicle[],
): Map<Row, string> {
  const moving = rows.filter(
    ({ serial, vehicle }) => serial && (!vehicle || knownSerialOf(vehicle) !== serial),
  );
  const clashes = new Map<Row, string>();
  const claims = new Map<string | null | undefined, Row>();
  for (const row of moving) {
    const earlier = claims.get(row.serial);
    if (earlier) clashes.set(row, earlier.label);
    else claims.set(row.serial, row);
  }

  const lettingGo = new Set([...claims.values()].map(({ vehicle }) => vehicle));
  const keepers = fleet.filter((vehicle) => !lettingGo.has(vehicle));
  for (let keeper = keepers.pop(); keeper; keeper = keepers.pop()) {
    const refused = claims.get(knownSerialOf(keeper));
    if (!refused) continue;
    claims.delete(refused.serial);
    clashes.set(refused, keeper.name);
    // Its vehicle now keeps the serial that it would have handed on.
    if (refused.vehicle) keepers.push(refused.vehicle);
  }
  return clashes;
}
