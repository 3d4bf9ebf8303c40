import { useSessionRenewal } from '../hooks/useSessionRenewal';

/** Mounts the hooks that run for as long as an onboarded user is signed in. */
export function SignedInEffects() {
  useSessionRenewal();
  return null;
}
