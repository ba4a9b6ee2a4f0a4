/** Cancels touch scrolling while `isBlocked()` is true. Returns an unsubscribe function. */
export function blockTouchScrollWhile(isBlocked) {
  const handleTouchMove = (touchEvent) =>
    isBlocked() && touchEvent.cancelable && touchEvent.preventDefault();
  document.addEventListener('touchmove', handleTouchMove, { passive: false });
  return () => document.removeEventListener('touchmove', handleTouchMove);
}
