import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { VehicleGuard } from '../components/vehicle/VehicleGuard';
import { usePalette } from '../hooks/usePalette';
import { EnterCodeScreen } from '../screens/account/EnterCodeScreen';
import { LicencesScreen } from '../screens/account/LicencesScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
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

export function RootNavigator({ signedIn }: { signedIn: boolean }): ReactElement {
  const onWatch = useWatchStore(({ depot }) => depot !== null);
  return signedIn && onWatch ? <OnWatchScreen /> : <Screens signedIn={signedIn} />;
}

function Screens({ signedIn }: { signedIn: boolean }): ReactElement {
  const { scheme, page } = usePalette();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready && signedIn) {
      return device().notifications.onTap((target) => container.resetRoot(routesTo(target)));
    }
  }, [ready, signedIn]);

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
        {signedIn ? (
          <>
            <Root.Screen name="Home" component={HomeTabs} />
            <Root.Screen name="AddVehicle" component={AddVehicleScreen} />
            <Root.Screen name="Compatibility" component={CompatibilityScreen} />
            <Root.Screen name="Import" component={ImportScreen} />
            <Root.Screen name="Yard" component={YardScreen} />
            <Root.Screen name="Check" component={CheckScreen} layout={guarded} />
            <Root.Screen name="DepotWatch" component={DepotWatchScreen} />
            <Root.Screen name="Replacements" component={ReplacementsScreen} />
            <Root.Screen name="Report" component={ReportScreen} />
            <Root.Screen name="People" component={PeopleScreen} />
            <Root.Screen name="Licences" component={LicencesScreen} />
            <Root.Screen name="Vehicle" component={VehicleTabs} layout={guarded} />
            <Root.Screen name="EditVehicle" component={EditVehicleScreen} layout={guarded} />
            <Root.Screen name="PairSensor" component={PairSensorScreen} layout={guarded} />
            <Root.Screen name="Sharing" component={SharingScreen} layout={guarded} />
          </>
        ) : (
          <>
            <Root.Screen name="Welcome" component={WelcomeScreen} />
            <Root.Screen name="EnterCode" component={EnterCodeScreen} />
          </>
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
