/** `holdDisturbed` is a lost link or a restarted hold. */
export type AlertKind = 'dropExceeded' | 'holdDisturbed' | 'pointFinished';

export interface AlertPlayer {
  /** Starts the sound and the vibration pattern of `kind`. Never throws. */
  playAlert(kind: AlertKind): void;
}
