import { tidy } from '../text.js';

/** fileName(['Spring: A/B', 'scores'], 'csv') → "Spring A B scores.csv", which any system accepts. */
export const fileName = (words, extension) =>
  `${tidy(words.join(' ').replace(/[^\p{L}\p{M}\p{N}()'’&-]/gu, ' '))}.${extension}`;
