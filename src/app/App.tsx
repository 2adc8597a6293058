import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { CameraPreviewProps } from '../ports/Camera';
import type { Services } from '../services/Services';
import { ICON_FONT_ASSETS } from '../ui/components/Icon';
import { RenderBoundary } from '../ui/components/RenderBoundary';
import { DialogHost } from '../ui/dialogs/DialogHost';
import { createOverlays, OverlaysContext } from '../ui/dialogs/overlays';
import { getUserMessage } from '../ui/errors';
import { ServicesContext } from '../ui/hooks/useServices';
import { useViewSize } from '../ui/hooks/useViewSize';
import { AppSizeContext } from '../ui/layout';
import { StartupScreen } from '../ui/screens/StartupScreen';
import { FONT_ASSETS, PaletteContext, PALETTES } from '../ui/theme';
import { Navigation } from './Navigation';

type CameraProps = { CameraPreview: ComponentType<CameraPreviewProps> };

function StartedApp({ services, CameraPreview }: CameraProps & { services: Services }): ReactNode {
  const [overlays] = useState(createOverlays);
  return (
    <ServicesContext value={services}>
      <OverlaysContext value={overlays}>
        <DialogHost>
          <Navigation CameraPreview={CameraPreview} />
        </DialogHost>
      </OverlaysContext>
    </ServicesContext>
  );
}

/** The whole app. Each entry point supplies the result of `createServices` and its camera. */
export function App({ services, CameraPreview }: CameraProps & { services: Promise<Services> }): ReactNode {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const [size, measuredViewProps] = useViewSize();
  const [startup, setStartup] = useState<{ services?: Services; failureMessage?: string }>({});

  useEffect(() => {
    services.then(
      (startedServices) => setStartup({ services: startedServices }),
      (error: unknown) => setStartup({ failureMessage: getUserMessage(error) }),
    );
  }, [services]);

  return (
    <SafeAreaProvider>
      <StatusBar style={startup.services ? 'light' : 'auto'} />
      <View {...measuredViewProps} style={[styles.root, { backgroundColor: palette.background }]}>
        {size && (areFontsLoaded || fontError) && (
          <AppSizeContext value={size}>
            <PaletteContext value={palette}>
              <RenderBoundary subject="The app">
                {startup.services ? (
                  <StartedApp services={startup.services} CameraPreview={CameraPreview} />
                ) : (
                  <StartupScreen failureMessage={startup.failureMessage} />
                )}
              </RenderBoundary>
            </PaletteContext>
          </AppSizeContext>
        )}
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
