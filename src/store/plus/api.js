import { Unreachable } from '../../domain/plus/unreachable.js';
import { useStartup } from '../startup';

/** Null in a build without Windrose Plus. */
export const firebaseSettings = () => useStartup.getState().services.firebase;

/** @returns {import('../../service/billing').Billing | null} Null in a build that sells nothing. */
export const getBilling = () => useStartup.getState().services.billing;

/** Loads Firebase on first use, and resolves to src/api, connected. */
export async function plusApi() {
  const api = await import('../../api').catch((cause) => {
    throw new Unreachable({ cause });
  });
  await api.connect(firebaseSettings());
  return api;
}
