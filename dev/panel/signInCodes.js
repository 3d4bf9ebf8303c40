import axios from 'axios';
import { useEffect, useState } from 'react';

import { requestSignInCode, verifySignInCode } from '../../services/api/auth';
import { signIn } from '../../services/session';

const POLL_INTERVAL_MS = 1500;

async function fetchLatestCode(mailUrl, email) {
  const { data } = await axios.get(`${mailUrl}/latest-code`, { params: { to: email } });
  return data;
}

/** Goes through the real code flow, reading the code from the SMTP sink. */
export async function signInByEmail(mailUrl, email) {
  await requestSignInCode(email);
  const { code } = await fetchLatestCode(mailUrl, email);
  await signIn(await verifySignInCode({ email, code }));
}

/** Returns `{ to, code }` of the newest sign-in email since mounting, or null. */
export function useLatestCode(mailUrl) {
  const [latestCode, setLatestCode] = useState(null);

  useEffect(() => {
    const fetchCode = () => fetchLatestCode(mailUrl).catch(() => null);
    const initialCode = fetchCode();
    const interval = setInterval(async () => {
      const [initial, latest] = await Promise.all([initialCode, fetchCode()]);
      setLatestCode(latest?.code === initial?.code ? null : latest);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [mailUrl]);

  return latestCode;
}
