import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

/** Pauses and vibrations in milliseconds, together as long as the sound. */
const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 1000];

let player: AudioPlayer | undefined;

/** Plays the sound and vibrates, also in silent mode; returns the function that stops both. */
export function startAlarm({ isRepeated }: { isRepeated: boolean }): () => void {
  const alarmPlayer = (player ??= createAudioPlayer(require('../../assets/sounds/offer.wav')));
  let isStopped = false;

  async function playSound() {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await alarmPlayer.seekTo(0);
    alarmPlayer.loop = isRepeated;
    if (!isStopped) alarmPlayer.play();
  }

  playSound().catch((error: unknown) => console.warn('The alarm sound failed', error));
  Vibration.vibrate(VIBRATION_PATTERN_MS, isRepeated);
  return () => {
    isStopped = true;
    alarmPlayer.pause();
    Vibration.cancel();
  };
}
