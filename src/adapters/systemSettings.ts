import { Linking, Platform } from 'react-native';
import type { SystemSettings } from '../ports/SystemSettings';

export function createSystemSettings(): SystemSettings {
  return {
    // iOS has no public link to its Bluetooth page.
    openBluetoothSettings: () =>
      Platform.OS === 'android' ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS') : Linking.openSettings(),
    openAppSettings: () => Linking.openSettings(),
  };
}
