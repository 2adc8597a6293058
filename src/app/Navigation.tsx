import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import type { CameraPreviewProps } from '../ports/Camera';
import type { SessionState } from '../services/session/SessionService';
import { useOverlays } from '../ui/dialogs/overlays';
import { useServices } from '../ui/hooks/useServices';
import type { RouteParameters } from '../ui/routes';
import { RecordDetailScreen } from '../ui/screens/detail/RecordDetailScreen';
import { DevicesScreen } from '../ui/screens/devices/DevicesScreen';
import { HomeScreen } from '../ui/screens/home/HomeScreen';
import { LiveScreen } from '../ui/screens/live/LiveScreen';
import { MeterCameraScreen } from '../ui/screens/MeterCameraScreen';
import { RecordsScreen } from '../ui/screens/records/RecordsScreen';
import { ResultScreen } from '../ui/screens/result/ResultScreen';
import { SettingsScreen } from '../ui/screens/settings/SettingsScreen';
import { SetupScreen } from '../ui/screens/setup/SetupScreen';

const Stack = createNativeStackNavigator<RouteParameters>();

/** The test's phase decides the bottom of the stack, so no gesture can navigate away from an unsaved test. */
const ROOT_ROUTES = { idle: 'Home', running: 'Live', finished: 'Result' } satisfies Record<
  SessionState['phase'],
  keyof RouteParameters
>;

export function Navigation({ CameraPreview }: { CameraPreview: ComponentType<CameraPreviewProps> }): ReactNode {
  const { session } = useServices();
  const overlays = useOverlays();
  const navigationRef = useNavigationContainerRef<RouteParameters>();

  useEffect(
    () =>
      session.store.subscribe(({ phase }, previousState) => {
        if (phase === previousState.phase) return;
        overlays.closeAllDialogs();
        if (overlays.store.getState().notice?.tone === 'success') overlays.showNotice(null);
        navigationRef.reset({ routes: [{ name: ROOT_ROUTES[phase] }] });
      }),
    [session, overlays, navigationRef],
  );

  return (
    <NavigationContainer ref={navigationRef} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={ROOT_ROUTES[session.store.getState().phase]}
        screenOptions={{ headerShown: false, animation: 'none' }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="MeterCamera">
          {(screenProps) => <MeterCameraScreen {...screenProps} CameraPreview={CameraPreview} />}
        </Stack.Screen>
        <Stack.Screen name="Live" component={LiveScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Records" component={RecordsScreen} />
        <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
