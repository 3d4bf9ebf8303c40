import { fetchCurrentUser } from './api/session';
import { setCurrentUser } from './session';

/** Runs `createProfile`, which resolves to the body of `GET /me`, and opens the app in that role. */
export async function completeOnboarding(createProfile) {
  try {
    setCurrentUser(await createProfile());
  } catch (error) {
    // An earlier attempt succeeded, but its reply was lost.
    if (error.code !== 'already_onboarded') throw error;
    setCurrentUser(await fetchCurrentUser());
  }
}
