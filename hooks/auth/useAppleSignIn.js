import { useEffect, useState } from 'react';

import { verifyAppleToken } from '../../services/api/auth';
import { ApiError } from '../../services/api/errors';
import { signIn } from '../../services/session';
import { useServices } from '../useServices';
import { useSingleFlight } from '../useSingleFlight';

const DEVICE_ERROR_MESSAGE = "Apple sign-in didn't finish. Try again, or use your email.";

export function useAppleSignIn() {
  const { appleSignIn, crashReporter } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    appleSignIn.isAvailable().then(setIsAvailable);
  }, [appleSignIn]);

  const { run, isRunning } = useSingleFlight(async () => {
    setErrorMessage(null);
    try {
      const credential = await appleSignIn.requestCredential();
      if (credential) await signIn(await verifyAppleToken(credential));
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
      setErrorMessage(error instanceof ApiError ? error.message : DEVICE_ERROR_MESSAGE);
    }
  });

  return { isAvailable, start: run, isRunning, errorMessage };
}
