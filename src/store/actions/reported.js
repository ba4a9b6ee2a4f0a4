import { notify, notifyFailure } from '../notices';
import { saveNow } from '../saving';

/** Wraps an action so that a failure is told to the director, and the action resolves to null. */
export const reported =
  (action) =>
  async (...args) => {
    try {
      return await action(...args);
    } catch (error) {
      notifyFailure(error);
      return null;
    }
  };

/** Says that it is done only once it is on the device. The rest of this turn joins the same save. */
export function notifyOnceSaved(text, action) {
  setTimeout(async () => (await saveNow()) && notify(text, { action }));
}
