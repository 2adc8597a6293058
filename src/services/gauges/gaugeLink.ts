import { LINK_TIMEOUT_MS } from '../../domain/measurement/progress';
import type { CancelTimer, Clock } from '../../ports/Clock';

const RECONNECT_INTERVAL_MS = 3_000;

/** Keeps one gauge connected. */
export interface GaugeLink {
  /** Makes an attempt at once, unless one is pending, and restarts the link timeout. */
  connectNow(): void;
  handleReading(): void;
  handleDisconnect(): void;
  closeLink(): void;
}

type GaugeLinkOptions = {
  clock: Clock;
  /** Makes one attempt. Calls never overlap. */
  connectGauge: () => Promise<void>;
  onLinkLost: () => void;
};

/** Only a reading proves a link: a gauge that is connected but silent is reconnected like an absent one. */
export function createGaugeLink({ clock, connectGauge, onLinkLost }: GaugeLinkOptions): GaugeLink {
  let isReceiving = false;
  let isAttemptPending = false;
  let isClosed = false;
  let nextAttemptTimeMs = -Infinity;
  let cancelAttempt: CancelTimer | undefined;
  let cancelLinkTimeout: CancelTimer | undefined;

  async function attemptConnection(): Promise<void> {
    if (isAttemptPending) return;
    cancelAttempt?.();
    isAttemptPending = true;
    nextAttemptTimeMs = clock.getMonotonicTimeMs() + RECONNECT_INTERVAL_MS;
    try {
      await connectGauge();
      // A slow attempt must not be replaced before its first reading can arrive.
      nextAttemptTimeMs = clock.getMonotonicTimeMs() + RECONNECT_INTERVAL_MS;
    } catch {
      // The link timeout reports the failure.
    }
    isAttemptPending = false;
    scheduleAttempt();
  }

  function scheduleAttempt(): void {
    cancelAttempt?.();
    if (isClosed || isReceiving) return;
    const delayMs = Math.max(0, nextAttemptTimeMs - clock.getMonotonicTimeMs());
    cancelAttempt = clock.setTimeout(() => void attemptConnection(), delayMs);
  }

  function handleDisconnect(): void {
    cancelLinkTimeout?.();
    isReceiving = false;
    scheduleAttempt();
    onLinkLost();
  }

  function restartLinkTimeout(): void {
    cancelLinkTimeout?.();
    cancelLinkTimeout = clock.setTimeout(handleDisconnect, LINK_TIMEOUT_MS);
  }

  return {
    connectNow() {
      isReceiving = false;
      // If an attempt is pending and fails, the next one follows without delay.
      nextAttemptTimeMs = -Infinity;
      restartLinkTimeout();
      void attemptConnection();
    },
    handleReading() {
      isReceiving = true;
      cancelAttempt?.();
      cancelAttempt = undefined;
      restartLinkTimeout();
    },
    handleDisconnect,
    closeLink() {
      isClosed = true;
      cancelAttempt?.();
      cancelLinkTimeout?.();
    },
  };
}
