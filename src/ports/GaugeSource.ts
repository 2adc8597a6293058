import type { GaugeDescriptor } from '../domain/model';

/** Events carry no timestamp: the receiver reads the monotonic clock when one arrives. */
export type GaugeEvent = { gaugeId: string } & (
  | { type: 'reading'; pressurePa: number; temperatureCelsius: number | null }
  | { type: 'battery'; batteryPercent: number }
  | { type: 'signal'; rssiDbm: number }
  | { type: 'disconnected' }
);

export interface GaugeSource {
  /** Reports each nearby gauge once. Resolves when the scan ends, by its own timeout or by `signal`. */
  scanGauges(onFound: (gauge: GaugeDescriptor, rssiDbm: number) => void, signal: AbortSignal): Promise<void>;
  /**
   * Makes one connection attempt with a timeout; the caller retries. It replaces an existing connection and joins a
   * pending attempt. `pressurePa` and `batteryPercent` in the following events are integers.
   */
  connectGauge(gauge: GaugeDescriptor): Promise<void>;
  /** Also cancels a pending attempt. No event of this gauge follows. Never rejects. */
  disconnectGauge(gaugeId: string): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToEvents(listener: (event: GaugeEvent) => void): () => void;
}
