import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NotificationTarget } from '../domain/notifications/notificationTarget';

export type HomeRoutes = Record<
  'vehicles' | 'fleetAlerts' | 'fleetDeadlines' | 'settings',
  undefined
>;
export type VehicleRoutes = Record<NotificationTarget['tab'], undefined>;

type OfVehicle = { vehicleId: string };

export type RootRoutes = {
  Home: NavigatorScreenParams<HomeRoutes> | undefined;
  Vehicle: OfVehicle & { screen?: keyof VehicleRoutes; deadlineId?: string };
  AddVehicle: undefined;
  EditVehicle: OfVehicle;
  PairSensor: OfVehicle;
  Sharing: OfVehicle;
  Compatibility: Partial<OfVehicle>;
  Import: undefined;
  Yard: undefined;
  Licences: undefined;
  People: undefined;
  Replacements: undefined;
  Report: undefined;
  DepotWatch: undefined;
  Check: OfVehicle;
};

export type RouteProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

// React Navigation's own way to type `useNavigation` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
