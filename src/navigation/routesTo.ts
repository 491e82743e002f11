import type { NavigationState, PartialState } from '@react-navigation/native';
import type { NotificationTarget } from '../domain/notifications/notificationTarget';
import type { HomeRoutes } from './routes';

const HOME_TAB_OF: Record<NotificationTarget['tab'], keyof HomeRoutes> = {
  status: 'vehicles',
  statistics: 'vehicles',
  alerts: 'fleetAlerts',
  deadlines: 'fleetDeadlines',
};

/** The screens behind a tapped notification. */
export function routesTo({
  vehicleId,
  tab,
  deadlineId,
}: NotificationTarget): PartialState<NavigationState> {
  if (!vehicleId) {
    return { routes: [{ name: 'Home', state: { routes: [{ name: HOME_TAB_OF[tab] }] } }] };
  }
  return {
    routes: [{ name: 'Home' }, { name: 'Vehicle', params: { vehicleId, screen: tab, deadlineId } }],
  };
}
