/** Cuts text into pieces of at most `length` units, never inside a surrogate pair. */
export function splitText(text, length) {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    const splitsPair = text.codePointAt(start + length - 1) > 0xffff;
    const end = start + length - (splitsPair ? 1 : 0);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}
