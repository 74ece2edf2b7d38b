import type { RouteOption } from '@northstep/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Map: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `target` is what the selected result becomes: the Map's Place Detail or an end of the trip. */
  Search: { target: 'map' | 'origin' | 'destination'; query?: string };
  RouteOptions: undefined;
  RouteDetails: { route: RouteOption } | { savedRouteId: string };
  Navigation: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's declaration point for useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The interface is merged with the library's.
    interface RootParamList extends RootStackParamList {}
  }
}
