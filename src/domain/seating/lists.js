export const sumOf = (items, figure) =>
  items.reduce((sum, item, index) => sum + figure(item, index), 0);

export function exchange(items, first, second) {
  const held = items[first];
  items[first] = items[second];
  items[second] = held;
}

export const upTo = (count) => Array.from({ length: count }, (_, index) => index);

export const pickFrom = (items, random) => items[Math.floor(random() * items.length)];

export function forEachPair(items, visit) {
  for (let second = 1; second < items.length; second += 1) {
    for (let first = 0; first < second; first += 1) visit(items[first], items[second]);
  }
}
