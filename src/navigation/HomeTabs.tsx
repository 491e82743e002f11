import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { may } from '../domain/access/rights';
import { isOpenAlert } from '../domain/records/alert';
import { useWording } from '../hooks/useWording';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { FleetAlertsScreen } from '../screens/fleet/FleetAlertsScreen';
import { FleetDeadlinesScreen } from '../screens/fleet/FleetDeadlinesScreen';
import { FleetScreen } from '../screens/fleet/FleetScreen';
import { useAccountStore, type AccountState } from '../store/clientStore';
import type { HomeRoutes } from './routes';
import { TabBar, tabOptions } from './TabBar';

const Tabs = createBottomTabNavigator<HomeRoutes>();

function countOpenAlerts({ vehicles, profile }: AccountState): number {
  let count = 0;
  for (const vehicle of vehicles.values()) {
    if (vehicle.alerts.some(isOpenAlert) && may(profile, 'beNotified', vehicle)) {
      count += vehicle.alerts.filter(isOpenAlert).length;
    }
  }
  return count;
}

/** A notification about two vehicles needs a list across them to land on. */
function isNotifiedOfSeveral({ vehicles, profile }: AccountState): boolean {
  let count = 0;
  for (const vehicle of vehicles.values()) {
    if (may(profile, 'beNotified', vehicle) && ++count > 1) return true;
  }
  return false;
}

export function HomeTabs(): ReactElement {
  const t = useWording();
  const hasSeveral = useAccountStore(isNotifiedOfSeveral);
  const openAlerts = useAccountStore(countOpenAlerts);
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="vehicles"
        getComponent={() => FleetScreen}
        options={tabOptions(t.fleet.title, 'car')}
      />
      {hasSeveral && (
        <>
          <Tabs.Screen
            name="fleetAlerts"
            getComponent={() => FleetAlertsScreen}
            options={tabOptions(t.alerts.tab, 'bell', openAlerts)}
          />
          <Tabs.Screen
            name="fleetDeadlines"
            getComponent={() => FleetDeadlinesScreen}
            options={tabOptions(t.deadlines.tab, 'calendar')}
          />
        </>
      )}
      <Tabs.Screen
        name="settings"
        getComponent={() => SettingsScreen}
        options={tabOptions(t.settings.title, 'settings')}
      />
    </Tabs.Navigator>
  );
}
