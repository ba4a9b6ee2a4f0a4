/** Calls `handler` when one of `keys` is pressed outside a dialog. Returns an unsubscribe function. */
export function addShortcut(keys, handler) {
  function handleKeyDown(keyEvent) {
    const hasModifier = keyEvent.ctrlKey || keyEvent.metaKey || keyEvent.altKey;
    if (!keys.includes(keyEvent.key) || hasModifier || keyEvent.target.closest('[aria-modal]'))
      return;
    keyEvent.preventDefault();
    handler();
  }
  // Capture phase, because react-native-web's TextInput stops keydown propagation.
  document.addEventListener('keydown', handleKeyDown, true);
  return () => document.removeEventListener('keydown', handleKeyDown, true);
}
