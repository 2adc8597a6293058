import type BleManager from 'react-native-ble-manager';
import type { Clock } from '../../ports/Clock';

export type BleEnvironment = {
  /** The default export of react-native-ble-manager. It is a parameter because importing it needs the native module. */
  manager: Pick<
    typeof BleManager,
    | 'start'
    | 'checkState'
    | 'scan'
    | 'stopScan'
    | 'connect'
    | 'disconnect'
    | 'retrieveServices'
    | 'read'
    | 'write'
    | 'writeWithoutResponse'
    | 'startNotification'
    | 'readRSSI'
    | 'requestMTU'
    | 'getMaximumWriteValueLengthForWithoutResponse'
    | 'onDidUpdateState'
    | 'onDiscoverPeripheral'
    | 'onStopScan'
    | 'onDisconnectPeripheral'
    | 'onDidUpdateValueForCharacteristic'
  >;
  clock: Clock;
  platform: { os: 'android'; apiLevel: number } | { os: 'ios' };
  /** Called on Android only, with full names (`android.permission.…`). Resolves to whether all are granted. */
  requestPermissions: (names: string[]) => Promise<boolean>;
};
