// A browser reports no font scale: the reader's choice shows in the root font size.
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const textScale = () => SCALE;
