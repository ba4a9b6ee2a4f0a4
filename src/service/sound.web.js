import { Asset } from 'expo-asset';
import { TONES } from './tones';

// Safari grants autoplay per element after a user gesture, so all tones share one element.
const audioElement = new Audio();

function playAsset(mark, muted) {
  audioElement.src = Asset.fromModule(TONES[mark]).uri;
  audioElement.muted = muted;
  return audioElement.play();
}

export const unlockSound = () => playAsset(600, true).catch(() => {});

export const playTone = (mark) => playAsset(mark, false);
