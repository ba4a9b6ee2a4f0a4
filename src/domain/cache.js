/** Remembers a result for as long as its argument lives. Events are immutable, so this is safe. */
export function cacheByIdentity(compute) {
  const results = new WeakMap();
  return (subject) => {
    if (!results.has(subject)) results.set(subject, compute(subject));
    return results.get(subject);
  };
}
