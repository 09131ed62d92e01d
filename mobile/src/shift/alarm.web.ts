import { Asset } from 'expo-asset';

/** expo-audio leaves the rejection unhandled when a browser refuses to play before a gesture. */
export function startAlarm({ isRepeated }: { isRepeated: boolean }): () => void {
  const audio = new Audio(Asset.fromModule(require('../../assets/sounds/offer.wav')).uri);
  audio.loop = isRepeated;
  audio.play().catch((error: unknown) => console.warn('The alarm sound failed', error));
  return () => audio.pause();
}
