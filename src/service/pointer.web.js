/** A fine pointer is the closest available signal for a hardware keyboard. */
export const HAS_MOUSE = !matchMedia('(pointer: coarse)').matches;
