// A phone or tablet runs one copy of the app, so it is always the one that saves.

export const isBoardWindow = () => false;

export async function joinWindows({ onLead }) {
  await onLead();
  return { announceSave() {}, takeOver() {} };
}
