import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { TONES } from './tones';

const players = {};

/** No-op: only browsers have an autoplay restriction. */
export function unlockSound() {}

export async function playTone(mark) {
  // Warnings must be audible when the device is in silent mode.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  players[mark] ??= createAudioPlayer(TONES[mark]);
  await players[mark].seekTo(0);
  players[mark].play();
}
