import type { CancelTimer, Clock } from '../../src/ports/Clock';
import type { GaugeEvent } from '../../src/ports/GaugeSource';

export type FakeGaugeState = {
  pressurePa: number;
  leakPaPerMinute: number;
  /** A silent gauge accepts connections and sends nothing. */
  isSilent: boolean;
  isSignalWeak: boolean;
  batteryPercent: number;
  temperatureCelsius: number | null;
};

export type TraceReading = readonly [elapsedMs: number, pressurePa: number];

export const RESOLUTION_PA = 100;
const READING_INTERVAL_MS = 1_000;
const STRONG_RSSI_DBM = -56;
const WEAK_RSSI_DBM = -94;

/** One simulated gauge on a pipe that leaks linearly, or that follows a recorded trace. */
export class FakeGauge {
  private readonly gaugeId: string;
  private readonly clock: Clock;
  private state: FakeGaugeState;
  private updatedAtMs: number;
  private connection: { emitEvent: (event: GaugeEvent) => void; rssiDbm?: number; batteryPercent?: number } | null =
    null;
  private cancelInterval: CancelTimer | null = null;
  private cancelTrace: CancelTimer | null = null;

  constructor(gaugeId: string, clock: Clock, state: FakeGaugeState) {
    this.gaugeId = gaugeId;
    this.clock = clock;
    this.state = state;
    this.updatedAtMs = clock.getMonotonicTimeMs();
  }

  getState(): FakeGaugeState {
    const elapsedMinutes = (this.clock.getMonotonicTimeMs() - this.updatedAtMs) / 60_000;
    const { pressurePa, leakPaPerMinute } = this.state;
    const leakedPa = Math.round((leakPaPerMinute * elapsedMinutes) / RESOLUTION_PA) * RESOLUTION_PA;
    return { ...this.state, pressurePa: pressurePa - Math.min(leakedPa, Math.max(pressurePa, 0)) };
  }

  getRssiDbm(): number {
    return this.state.isSignalWeak ? WEAK_RSSI_DBM : STRONG_RSSI_DBM;
  }

  /** A change of `pressurePa` or `leakPaPerMinute` ends a trace. */
  updateState(changes: Partial<FakeGaugeState>): void {
    if ('pressurePa' in changes || 'leakPaPerMinute' in changes) this.stopTrace();
    this.state = { ...this.getState(), ...changes };
    this.updatedAtMs = this.clock.getMonotonicTimeMs();
  }

  /** Sends `readings` at their recorded times, counted from now, and afterwards repeats the last pressure at 1 Hz. */
  playTrace(readings: readonly TraceReading[]): void {
    this.stopTrace();
    const startedAtMs = this.clock.getMonotonicTimeMs();
    const scheduleReading = (index: number): void => {
      const reading = readings[index];
      if (!reading) return;
      const [elapsedMs, pressurePa] = reading;
      const delayMs = Math.max(0, startedAtMs + elapsedMs - this.clock.getMonotonicTimeMs());
      this.cancelTrace = this.clock.setTimeout(() => {
        this.updateState({ pressurePa, leakPaPerMinute: 0 });
        scheduleReading(index + 1);
        this.sendReading();
      }, delayMs);
    };
    scheduleReading(0);
  }

  openConnection(emitEvent: (event: GaugeEvent) => void): void {
    this.closeConnection();
    this.connection = { emitEvent };
    this.cancelInterval = this.clock.setInterval(() => {
      if (!this.cancelTrace) this.sendReading();
    }, READING_INTERVAL_MS);
  }

  closeConnection(): void {
    this.cancelInterval?.();
    this.connection = null;
  }

  /** Closes the connection from the gauge's side, which the receiver sees as a `disconnected` event. */
  dropConnection(): void {
    const { connection, gaugeId } = this;
    this.closeConnection();
    connection?.emitEvent({ gaugeId, type: 'disconnected' });
  }

  private stopTrace(): void {
    this.cancelTrace?.();
    this.cancelTrace = null;
  }

  private sendReading(): void {
    const { connection, gaugeId } = this;
    const { pressurePa, temperatureCelsius, batteryPercent, isSilent } = this.getState();
    if (!connection || isSilent) return;
    const rssiDbm = this.getRssiDbm();
    if (connection.rssiDbm !== rssiDbm) connection.emitEvent({ gaugeId, type: 'signal', rssiDbm });
    if (connection.batteryPercent !== batteryPercent)
      connection.emitEvent({ gaugeId, type: 'battery', batteryPercent });
    Object.assign(connection, { rssiDbm, batteryPercent });
    connection.emitEvent({ gaugeId, type: 'reading', pressurePa, temperatureCelsius });
  }
}
