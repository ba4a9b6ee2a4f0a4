// A phone or tablet runs one copy of the app, so it is always the one that saves.

export async function joinWindows({ onLead }) {
  await onLead();
  return { announceSave() {}, takeOver() {} };
}
