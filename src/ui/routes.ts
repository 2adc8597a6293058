import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  Home: undefined;
  Devices: undefined;
  Setup: undefined;
  /** A null `slot` reads the Session's meter number. */
  MeterCamera: { slot: number | null };
  Live: undefined;
  Result: undefined;
  Records: { isFreeingStorage: true } | undefined;
  RecordDetail: { sessionId: string; measurementId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation<NativeStackNavigationProp<RouteParameters>>();
}
