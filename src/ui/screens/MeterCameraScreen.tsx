import { useState, type ComponentType, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getFramingBox, getImageRegion } from '../../domain/framingBox';
import type { CameraPreviewProps, CameraStatus } from '../../ports/Camera';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Spinner } from '../components/Spinner';
import { useServices } from '../hooks/useServices';
import { useViewSize } from '../hooks/useViewSize';
import { useLayout } from '../layout';
import type { ScreenProps } from '../routes';
import { CORNER_RADIUS, SPACING, usePalette } from '../theme';

type MeterCameraScreenProps = ScreenProps<'MeterCamera'> & { CameraPreview: ComponentType<CameraPreviewProps> };

export function MeterCameraScreen({ navigation, route, CameraPreview }: MeterCameraScreenProps): ReactNode {
  const { slot } = route.params;
  const { setup, systemSettings } = useServices();
  const palette = usePalette();
  const { isWide } = useLayout();
  const [viewSize, measuredViewProps] = useViewSize();
  const [camera, setCamera] = useState<CameraStatus | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isRecognizing, setIsRecognizing] = useState(false);
  const [candidates, setCandidates] = useState<string[] | null>(null);
  const box = viewSize && camera?.type === 'ready' ? getFramingBox(viewSize) : null;

  async function recognizeNumbers(): Promise<void> {
    if (camera?.type !== 'ready' || !viewSize) return;
    setIsRecognizing(true);
    setCandidates(null);
    try {
      const image = await camera.captureImage();
      setCandidates(await setup.recognizeMeterNumbers(image, getImageRegion(viewSize, image)));
    } finally {
      setIsRecognizing(false);
    }
  }

  function chooseCandidate(meterNumber: string): void {
    if (slot === null) setup.updateDraft({ meterNumber });
    else setup.updatePoint(slot, { meterNumber });
    navigation.goBack();
  }

  function renderGuidance(): ReactNode {
    if (camera?.type === 'permissionDenied') {
      const actions = [{ label: 'Open app settings', onPress: () => systemSettings.openAppSettings() }];
      return (
        <Banner
          tone="warning"
          title="Camera permission denied"
          message="Allow the camera, or type the number."
          actions={actions}
        />
      );
    }
    if (camera?.type === 'unavailable')
      return <Banner tone="warning" title="The camera is not available" message="Type the number instead." />;
    if (!camera) return <Spinner label="Starting the camera…" />;
    if (isRecognizing) return <Spinner label="Reading the number…" />;
    if (!candidates) return <AppText variant="input">Fill the box with the meter number, then tap Capture.</AppText>;
    if (candidates.length === 0) return <Banner tone="warning" title="No number found, retry or type it" />;
    return <AppText variant="input">Compare with the meter, and tap its number.</AppText>;
  }

  return (
    <Screen
      title="Read meter number"
      isScrollDisabled
      primaryAction={{ label: 'Capture', icon: 'camera', isDisabled: !box, onPress: recognizeNumbers }}
      secondaryActions={[
        { label: 'Type it', icon: 'keyboard-outline', onPress: navigation.goBack },
        {
          label: isTorchOn ? 'Light off' : 'Light on',
          icon: 'flashlight',
          isDisabled: !box,
          onPress: () => setIsTorchOn(!isTorchOn),
        },
      ]}
    >
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <View {...measuredViewProps} style={[styles.preview, { backgroundColor: palette.header }]}>
          <CameraPreview isTorchOn={isTorchOn} onStatusChange={setCamera} />
          {box && (
            <View
              style={[
                styles.box,
                { left: box.x, top: box.y, width: box.width, height: box.height, borderColor: palette.accent },
              ]}
            />
          )}
        </View>
        <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.candidates}>
          {renderGuidance()}
          {candidates?.map((candidate) => (
            <Button key={candidate} label={candidate} onPress={() => chooseCandidate(candidate)} />
          ))}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  preview: { flex: 1.7, overflow: 'hidden' },
  box: { position: 'absolute', pointerEvents: 'none', borderWidth: 4, borderRadius: CORNER_RADIUS },
  candidates: { gap: SPACING.small, padding: SPACING.medium },
});
