import { isBoardWindow, openBoardWindow } from './windows.web';

export const BOARD_HINT = isBoardWindow()
  ? 'Drag this window to the TV, then click for full screen. Press and hold to close it.'
  : 'Press Esc, or press and hold anywhere, to leave the board';

export const openSecondWindow = (path) => openBoardWindow(`/?${path}`);

// requestFullscreen rejects without user activation and is undefined on iPhone.
export const enterFullScreen = () => document.documentElement.requestFullscreen?.().catch(() => {});

export function acquireDisplay(onEscape) {
  const onKey = ({ key }) => key === 'Escape' && onEscape();
  // In full screen the browser consumes the Escape keydown, so fullscreenchange is used instead.
  const onFullScreenChange = () => !document.fullscreenElement && !isBoardWindow() && onEscape();
  document.addEventListener('keydown', onKey);
  document.addEventListener('fullscreenchange', onFullScreenChange);
  if (!isBoardWindow() && navigator.userActivation?.isActive) enterFullScreen();
  return () => {
    document.removeEventListener('keydown', onKey);
    document.removeEventListener('fullscreenchange', onFullScreenChange);
    if (document.fullscreenElement) document.exitFullscreen();
    if (isBoardWindow()) window.close();
  };
}
