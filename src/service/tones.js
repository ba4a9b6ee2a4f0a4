import fiveMinutes from '../assets/tones/five-minutes.wav';
import oneMinute from '../assets/tones/one-minute.wav';
import tenMinutes from '../assets/tones/ten-minutes.wav';
import time from '../assets/tones/time.wav';

/** Keyed by seconds remaining. */
export const TONES = { 600: tenMinutes, 300: fiveMinutes, 60: oneMinute, 0: time };
