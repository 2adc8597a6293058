import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { LocationProvider } from '../ports/LocationProvider';

export function createLocationProvider(): LocationProvider {
  return {
    requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
    async getCurrentLocation() {
      // High accuracy selects the satellite receiver. The settings dialog would ask to enable network location.
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
      return { latitude: coords.latitude, longitude: coords.longitude, accuracyMeters: coords.accuracy };
    },
  };
}
