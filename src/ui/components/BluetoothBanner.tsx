import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { Banner } from './Banner';

/** Says why Bluetooth cannot be used. Renders nothing while it can. */
export function BluetoothBanner(): ReactNode {
  const { gauges, systemSettings } = useServices();
  switch (useStore(gauges.store, (state) => state.bluetoothState)) {
    case 'off':
      return (
        <Banner
          tone="danger"
          title="Bluetooth is off"
          message="Switch it on, and the gauges reconnect by themselves."
          actions={[{ label: 'Open Bluetooth settings', onPress: () => systemSettings.openBluetoothSettings() }]}
        />
      );
    case 'unauthorized':
      return (
        <Banner
          tone="danger"
          title="Bluetooth permission denied"
          message="The app needs it to reach the gauges and the printer. Allow Bluetooth or Nearby devices (Location on Android 11 and older)."
          actions={[
            { label: 'Open app settings', onPress: () => systemSettings.openAppSettings() },
            { label: 'Retry', onPress: () => gauges.requestBluetoothAccess() },
          ]}
        />
      );
    case 'unsupported':
      return (
        <Banner
          tone="danger"
          title="This device has no Bluetooth Low Energy"
          message="Use another tablet to run tests. Records can still be viewed and exported here."
        />
      );
    default:
      return null;
  }
}
