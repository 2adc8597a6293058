import { getLiveStatus } from '../../domain/measurement/liveStatus';
import type { MeasurementProgress } from '../../domain/measurement/progress';
import type { AlertKind, AlertPlayer } from '../../ports/AlertPlayer';
import type { SessionService } from '../session/SessionService';
import type { SettingsService } from '../settings/SettingsService';

type AlertDependencies = { alertPlayer: AlertPlayer; session: SessionService; settings: SettingsService };

/** Plays one alert per occurrence in a running test. Occurrences of one kind in the same instant share an alert. */
export function subscribeToAlerts({ alertPlayer, session, settings }: AlertDependencies): void {
  /** A pressure that hovers at the limit crosses it again and again, so the drop is reported once per hold. */
  const slotsWithReportedDrop = new Set<number>();

  function detectAlert(slot: number, previous: MeasurementProgress, progress: MeasurementProgress): AlertKind | null {
    // Whoever taps Stop is looking at the screen.
    if (progress.outcome) return progress.outcome.state === 'aborted' ? null : 'pointFinished';
    if (progress.restartCount > previous.restartCount) {
      slotsWithReportedDrop.delete(slot);
      return 'holdDisturbed';
    }
    if (progress.state === 'linkLost' && previous.state !== 'linkLost') return 'holdDisturbed';
    if (slotsWithReportedDrop.has(slot) || !getLiveStatus(progress).isDropExceeded) return null;
    slotsWithReportedDrop.add(slot);
    return 'dropExceeded';
  }

  session.store.subscribe(({ points }, previousState) => {
    if (previousState.phase !== 'running') return slotsWithReportedDrop.clear();
    const kinds = points.map(({ point, progress }, index) => {
      const previous = previousState.points[index]?.progress;
      return previous && previous !== progress ? detectAlert(point.slot, previous, progress) : null;
    });
    if (settings.store.getState().settings.areAlertsMuted) return;
    for (const kind of new Set(kinds)) if (kind) alertPlayer.playAlert(kind);
  });
}
