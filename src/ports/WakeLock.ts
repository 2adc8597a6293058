/** Keeps the screen on, and keeps timers and Bluetooth running in the background. Both calls are idempotent. */
export interface WakeLock {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}
