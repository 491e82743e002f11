import {
  countBatteries,
  distinctIn,
  dueWithin,
  HORIZONS,
  type Horizon,
  type OrderLine,
} from '../domain/fleet/replacements';
import { modelNameOf } from '../domain/records/vehicle';
import { writeCsv } from '../domain/spreadsheet/csvGrid';
import { currentWording, device } from './clientStore';
import { useClockStore } from './clockStore';

/** It goes to a stranger, so it names models, and no vehicle or plate. */
export function shareOrderList(lines: readonly OrderLine[], horizon: Horizon): Promise<void> {
  const {
    replacements: { heading },
    field,
    vehicleType,
  } = currentWording();
  const horizons = HORIZONS.filter((months) => months <= horizon);
  const csv = writeCsv(
    [
      heading.code,
      field.capacityAh,
      ...horizons.map(heading.within),
      heading.models,
      heading.fitted,
    ],
    lines.map((line) => [
      line.code,
      distinctIn(line, ({ capacityAh }) => capacityAh).join(' / '),
      ...horizons.map((months) => countBatteries(dueWithin(months, line.due))),
      distinctIn(line, (vehicle) =>
        `${modelNameOf(vehicle) || vehicleType[vehicle.type]} ${vehicle.year ?? ''}`.trim(),
      ).join(' / '),
      distinctIn(line, ({ battery }) => battery.record?.model).join(' / '),
    ]),
  );
  return device().files.shareCsv(`cranklight-batteries-${useClockStore.getState().today}.csv`, csv);
}
