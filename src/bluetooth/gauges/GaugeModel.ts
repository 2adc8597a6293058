import type { GattConnection } from '../client/gattConnection';

/** `pressurePa` and `batteryPercent` are integers. */
export type GaugeValue =
  | { type: 'reading'; pressurePa: number; temperatureCelsius: number | null }
  | { type: 'battery'; batteryPercent: number };

export type GaugeModel = {
  /** Shown to the user, and stored with each gauge to select the model on reconnect. Renaming needs a migration. */
  modelName: string;
  /** The start of the advertised name. Service UUIDs identify no gauge. */
  namePrefix: string;
  resolutionPa: number;
  /** Null if `advertisedName` holds no serial. */
  parseSerial(advertisedName: string): string | null;
  /**
   * Subscribes and sends the start-up writes, on every connect. It must never zero the gauge, because the pipe may be
   * under pressure. A short, corrupt or sentinel frame yields no value.
   */
  startStreaming(connection: GattConnection, onValue: (value: GaugeValue) => void): Promise<void>;
};

export function createReading(pressurePa: number, temperatureCelsius: number | null): GaugeValue {
  // Adding 0 converts -0 to 0.
  return { type: 'reading', pressurePa: Math.round(pressurePa) + 0, temperatureCelsius };
}
