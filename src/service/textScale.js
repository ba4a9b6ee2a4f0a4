/** How much larger than usual the reader has set their text. */
export const textScale = (windowDimensions) => windowDimensions.fontScale;
