import type { Alert } from '../domain/records/alert';
import type { EndpointReply } from '../protocol/endpoints';
import { account } from './clientStore';
import { saveChanges } from './syncActions';

export function markBatteryReplaced(vehicleId: string): Promise<void> {
  return saveChanges([{ type: 'battery.replace', vehicleId, data: {} }]);
}

export function acknowledgeAlert(vehicleId: string, { type, lastSeenAt }: Alert): Promise<void> {
  return saveChanges([
    { type: 'alert.acknowledge', vehicleId, data: { type, seenAt: lastSeenAt } },
  ]);
}

export function fetchOlderAlerts(id: string, until: number): Promise<EndpointReply<'olderAlerts'>> {
  return account().api('olderAlerts', { params: { id }, querystring: { until } });
}
