import { create } from 'zustand';

/** Changed only by services/session. */
export const useSessionStore = create(() => ({
  /** @type {'restoring' | 'signedOut' | 'signedIn'} */
  status: 'restoring',
  /** @type {string | null} */
  token: null,
  /** @type {{ code: string, message: string } | null} Why the server ended the last session. */
  signOutReason: null,
}));
