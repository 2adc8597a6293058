import type { Dependencies } from '../ports/Dependencies';
import { createBleGaugeSource } from './BleGaugeSource';
import { createBlePrinterSink } from './BlePrinterSink';
import type { BleEnvironment } from './client/BleEnvironment';
import { createConnector } from './client/connector';
import { createRadio } from './client/radio';
import { createScanner } from './client/scanner';

/** Call it once per process: gauges and printer must share the scan limit and the discovery queue. */
export function createBluetooth(
  environment: BleEnvironment,
): Pick<Dependencies, 'bluetoothRadio' | 'gaugeSource' | 'printerSink'> {
  const radio = createRadio(environment);
  const scanner = createScanner(environment, radio);
  const connector = createConnector(environment, radio, scanner);
  return {
    bluetoothRadio: radio,
    gaugeSource: createBleGaugeSource({ scanner, connector }),
    printerSink: createBlePrinterSink({ clock: environment.clock, scanner, connector }),
  };
}
