import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FLEET_CONTROLS_FROM } from '../domain/fleet/fleetOrder';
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

function countOpenAlerts({ vehicles }: AccountState): number {
  let count = 0;
  for (const { alerts } of vehicles.values()) count += alerts.filter(isOpenAlert).length;
  return count;
}

export function HomeTabs(): ReactElement {
  const t = useWording();
  const isFleet = useAccountStore(({ vehicles }) => vehicles.size >= FLEET_CONTROLS_FROM);
  const openAlerts = useAccountStore(countOpenAlerts);
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="vehicles"
        component={FleetScreen}
        options={tabOptions(t.fleet.title, 'car')}
      />
      {isFleet && (
        <>
          <Tabs.Screen
            name="fleetAlerts"
            component={FleetAlertsScreen}
            options={tabOptions(t.alerts.tab, 'bell', openAlerts)}
          />
          <Tabs.Screen
            name="fleetDeadlines"
            component={FleetDeadlinesScreen}
            options={tabOptions(t.deadlines.tab, 'calendar')}
          />
        </>
      )}
      <Tabs.Screen
        name="settings"
        component={SettingsScreen}
        options={tabOptions(t.settings.title, 'settings')}
      />
    </Tabs.Navigator>
  );
}
