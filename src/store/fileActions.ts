import { rankFleet } from '../domain/fleet/fleetOrder';
import { fleetCsv, templateCsv } from '../domain/fleetFile/exportFiles';
import { currentWording, device, useAccountStore } from './clientStore';
import { currentYear, useClockStore } from './clockStore';

export function shareTemplate(): Promise<void> {
  return device().files.shareCsv('cranklight-template.csv', templateCsv(currentYear()));
}

export function exportFleet(): Promise<void> {
  const { now, today } = useClockStore.getState();
  const vehicles = rankFleet(useAccountStore.getState().vehicles.values(), now).map(
    ({ vehicle }) => vehicle,
  );

  const csv = fleetCsv(vehicles, currentWording().verdict.title, now);
  return device().files.shareCsv(`cranklight-fleet-${today}.csv`, csv);
}
