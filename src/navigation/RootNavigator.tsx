import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { VehicleGuard } from '../components/vehicle/VehicleGuard';
import { usePalette } from '../hooks/usePalette';
import { LicencesScreen } from '../screens/account/LicencesScreen';
import { AddVehicleScreen } from '../screens/fleet/AddVehicleScreen';
import { CompatibilityScreen } from '../screens/fleet/CompatibilityScreen';
import { DepotWatchScreen } from '../screens/fleet/DepotWatchScreen';
import { ImportScreen } from '../screens/fleet/ImportScreen';
import { OnWatchScreen } from '../screens/fleet/OnWatchScreen';
import { PeopleScreen } from '../screens/fleet/PeopleScreen';
import { ReplacementsScreen } from '../screens/fleet/ReplacementsScreen';
import { ReportScreen } from '../screens/fleet/ReportScreen';
import { YardScreen } from '../screens/fleet/YardScreen';
import { CheckScreen } from '../screens/vehicle/CheckScreen';
import { EditVehicleScreen } from '../screens/vehicle/EditVehicleScreen';
import { PairSensorScreen } from '../screens/vehicle/PairSensorScreen';
import { SharingScreen } from '../screens/vehicle/SharingScreen';
import { device, useWatchStore } from '../store/clientStore';
import { tickClock } from '../store/clockStore';
import { HomeTabs } from './HomeTabs';
import type { RootRoutes } from './routes';
import { routesTo } from './routesTo';
import { VehicleTabs } from './VehicleTabs';

const Root = createNativeStackNavigator<RootRoutes>();
const container = createNavigationContainerRef<RootRoutes>();

function guarded({
  route,
  children,
}: {
  route: { params: { vehicleId: string } };
  children: ReactElement;
}): ReactElement {
  return <VehicleGuard vehicleId={route.params.vehicleId}>{children}</VehicleGuard>;
}

export function RootNavigator(): ReactElement {
  const onWatch = useWatchStore(({ depot }) => depot !== null);
  return onWatch ? (
    <OnWatchScreen />
  ) : (
    <GestureHandlerRootView>
      <Screens />
    </GestureHandlerRootView>
  );
}

function Screens(): ReactElement {
  const { scheme, page } = usePalette();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) {
      return device().notifications.onTap((target) => container.resetRoot(routesTo(target)));
    }
  }, [ready]);

  return (
    <NavigationContainer
      ref={container}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
      // Screens stay mounted, so the date is checked whenever one comes into view.
      onStateChange={tickClock}
    >
      {/* Swiping back only from the edge leaves the rest to the chart and to alerts. */}
      <Root.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Root.Screen name="Home" getComponent={() => HomeTabs} />
        <Root.Screen name="AddVehicle" getComponent={() => AddVehicleScreen} />
        <Root.Screen name="Compatibility" getComponent={() => CompatibilityScreen} />
        <Root.Screen name="Import" getComponent={() => ImportScreen} />
        <Root.Screen name="Yard" getComponent={() => YardScreen} />
        <Root.Screen name="Check" getComponent={() => CheckScreen} layout={guarded} />
        <Root.Screen name="DepotWatch" getComponent={() => DepotWatchScreen} />
        <Root.Screen name="Replacements" getComponent={() => ReplacementsScreen} />
        <Root.Screen name="Report" getComponent={() => ReportScreen} />
        <Root.Screen name="People" getComponent={() => PeopleScreen} />
        <Root.Screen name="Licences" getComponent={() => LicencesScreen} />
        <Root.Screen name="Vehicle" getComponent={() => VehicleTabs} layout={guarded} />
        <Root.Screen name="EditVehicle" getComponent={() => EditVehicleScreen} layout={guarded} />
        <Root.Screen name="PairSensor" getComponent={() => PairSensorScreen} layout={guarded} />
        <Root.Screen name="Sharing" getComponent={() => SharingScreen} layout={guarded} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
