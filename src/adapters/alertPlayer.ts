import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import type { AlertKind, AlertPlayer } from '../ports/AlertPlayer';

/** Alternating pause and pulse durations: five short pulses, two long ones, and a single one. */
const VIBRATION_PATTERNS_MS: Record<AlertKind, number[]> = {
  dropExceeded: [0, 150, 100, 150, 100, 150, 100, 150, 100, 150],
  holdDisturbed: [0, 500, 500, 500],
  pointFinished: [0, 300],
};

export function createAlertPlayer(): AlertPlayer {
  const players: Record<AlertKind, AudioPlayer> = {
    dropExceeded: createAudioPlayer(require('../../assets/sounds/drop-exceeded.wav')),
    holdDisturbed: createAudioPlayer(require('../../assets/sounds/hold-disturbed.wav')),
    pointFinished: createAudioPlayer(require('../../assets/sounds/point-finished.wav')),
  };
  // A mixing session needs no audio focus, so it can start while another app is in front.
  setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' }).catch(
    console.warn,
  );

  async function startAlert(kind: AlertKind): Promise<void> {
    Vibration.vibrate(VIBRATION_PATTERNS_MS[kind]);
    await players[kind].seekTo(0);
    players[kind].play();
  }

  return {
    playAlert(kind) {
      startAlert(kind).catch((error: unknown) => console.warn(`playAlert failed for kind=${kind}`, error));
    },
  };
}
