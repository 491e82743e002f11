import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { deadlineStateOn } from '../domain/deadlines/deadlineDates';
import { isOpenAlert } from '../domain/records/alert';
import { useVehicle } from '../hooks/useVehicle';
import { useWording } from '../hooks/useWording';
import { AlertsScreen } from '../screens/vehicle/AlertsScreen';
import { BatteryScreen } from '../screens/vehicle/BatteryScreen';
import { DeadlinesScreen } from '../screens/vehicle/DeadlinesScreen';
import { StatisticsScreen } from '../screens/vehicle/StatisticsScreen';
import { client } from '../store/clientStore';
import { useClockStore } from '../store/clockStore';
import { visitVehicle } from '../store/vehicleActions';
import type { RouteProps, VehicleRoutes } from './routes';
import { TabBar, tabOptions } from './TabBar';

const Tabs = createBottomTabNavigator<VehicleRoutes>();

const disconnectOnLeaving = (): (() => void) => () => client().session.account?.live.stop();

export function VehicleTabs({ route }: RouteProps<'Vehicle'>): ReactElement {
  const { vehicleId, deadlineId } = route.params;
  const t = useWording();
  const today = useClockStore((clock) => clock.today);
  const counts = useVehicle(vehicleId, ({ alerts, reminders }) => ({
    alerts: alerts.filter(isOpenAlert).length,
    due: reminders.filter((deadline) =>
      ['due', 'overdue'].includes(deadlineStateOn(today, deadline)),
    ).length,
  }));

  useEffect(() => visitVehicle(vehicleId), [vehicleId]);
  useFocusEffect(disconnectOnLeaving);

  return (
    <Tabs.Navigator backBehavior="none" tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="status" options={tabOptions(t.battery.tab, 'battery')}>
        {() => <BatteryScreen vehicleId={vehicleId} />}
      </Tabs.Screen>
      <Tabs.Screen name="statistics" options={tabOptions(t.statistics.title, 'chart')}>
        {() => <StatisticsScreen vehicleId={vehicleId} />}
      </Tabs.Screen>
      <Tabs.Screen name="alerts" options={tabOptions(t.alerts.tab, 'bell', counts.alerts)}>
        {() => <AlertsScreen vehicleId={vehicleId} />}
      </Tabs.Screen>
      <Tabs.Screen name="deadlines" options={tabOptions(t.deadlines.tab, 'calendar', counts.due)}>
        {() => <DeadlinesScreen vehicleId={vehicleId} notifiedId={deadlineId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
