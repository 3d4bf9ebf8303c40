import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';

import { refreshCurrentUser } from '../../services/session';
import { extractCode } from '../../utils/signInCode';
import { SIGN_IN_CODE, WRONG_CODE_MESSAGE } from '../fake-api/handlers/auth';
import { APPLE_CREDENTIAL, createFakeAppleSignIn } from '../fakes/appleSignIn';
import {
  buildNewUser,
  buildPlayerUser,
  fakeApi,
  fillField,
  freezeDate,
  getCurrentRoute,
  press,
  renderApp,
  runAction,
  setOffline,
} from '../support';

const EMAIL = 'maya@example.com';
const REQUEST_ROUTE = 'POST /auth/code/request';
const VERIFY_ROUTE = 'POST /auth/code/verify';

async function typeEmail(email = EMAIL) {
  const app = await renderApp();
  await press('Continue with email');
  await fillField('Email', email);
  return app;
}

async function openCodeScreen(buttonName = 'Send code') {
  const app = await typeEmail();
  await press(buttonName);
  return app;
}

describe('Welcome', () => {
  it('opens a legal page of the server', async () => {
    await renderApp();

    await press('Community rules', 'link');

    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://api.firstpick.test/legal/community-rules',
      expect.anything(),
    );
  });

  it.each([
    ['unauthenticated', 'Your session has ended. Sign in again.'],
    ['account_suspended', 'Your account is suspended. Reason: Spam'],
  ])('explains a session that ended as %s', async (code, message) => {
    await renderApp({ user: buildNewUser() });
    fakeApi.refuse('GET /me', { status: 401, code, message });

    await runAction(refreshCurrentUser);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('email', () => {
  it('refuses a malformed address without a request', async () => {
    await typeEmail('maya@example');

    await press('Send code');

    expect(screen.getByText("That doesn't look like an email address.")).toBeOnTheScreen();
    expect(fakeApi.getRequests(REQUEST_ROUTE)).toEqual([]);
  });

  it.each([
    [
      'a refusal',
      () => fakeApi.refuse(REQUEST_ROUTE, { status: 503, message: "We couldn't send the email." }),
      "We couldn't send the email.",
    ],
    ['no connection', () => setOffline(true), /You're offline. Check your connection/],
    ['a timeout', () => fakeApi.timeOut(REQUEST_ROUTE), /That took too long/],
  ])('shows a message and keeps the address after %s', async (_, causeFailure, message) => {
    await typeEmail();
    await causeFailure();

    await press('Send code');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('reaches the code screen without sending another code', async () => {
    await openCodeScreen('I already have a code');

    expect(getCurrentRoute().name).toBe('SignInCode');
    expect(fakeApi.getRequests(REQUEST_ROUTE)).toEqual([]);
  });
});

describe('code', () => {
  it('stores the session once the sixth digit is typed', async () => {
    const { services } = await openCodeScreen();

    await fillField('Code', SIGN_IN_CODE);

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
    expect(await services.tokenStorage.getToken()).toBe('new-session-token');
  });

  it('takes a returning player to Home', async () => {
    await openCodeScreen();
    fakeApi.state.user = buildPlayerUser();

    await fillField('Code', SIGN_IN_CODE);

    expect(await screen.findByRole('tab', { name: /Home/ })).toBeOnTheScreen();
  });

  it('shows a message and keeps a wrong code', async () => {
    await openCodeScreen();

    await fillField('Code', '000000');

    expect(await screen.findByText(WRONG_CODE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('000000');
  });

  it('spends no attempt on a seventh digit', async () => {
    await openCodeScreen();
    await fillField('Code', '000000');

    await fillField('Code', '0000001');

    expect(fakeApi.getRequests(VERIFY_ROUTE)).toHaveLength(1);
  });

  it('signs in with the code in the clipboard', async () => {
    Clipboard.getStringAsync.mockResolvedValue(`${SIGN_IN_CODE} is your FirstPick code`);
    await openCodeScreen();

    await press('Paste');

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
  });

  it('says so when the clipboard holds no code', async () => {
    Clipboard.getStringAsync.mockResolvedValue('hello');
    await openCodeScreen();

    await press('Paste');

    expect(screen.getByText('Copy the 6-digit code from the email first.')).toBeOnTheScreen();
  });

  it('sends a new code and then waits before the next', async () => {
    freezeDate();
    await openCodeScreen('I already have a code');

    await press('Send a new code');

    expect(fakeApi.getRequests(REQUEST_ROUTE)).toMatchObject([{ body: { email: EMAIL } }]);
    expect(screen.getByText(/Ask for a new code in/)).toBeOnTheScreen();
  });

  it('shows why a new code was not sent', async () => {
    await openCodeScreen('I already have a code');
    fakeApi.refuse(REQUEST_ROUTE, { status: 429, message: 'Try again later.' });

    await press('Send a new code');

    expect(screen.getByText('Try again later.')).toBeOnTheScreen();
  });

  it('returns to the address to correct it', async () => {
    await openCodeScreen();

    await press('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it.each([
    ['482 916', '', '482916'],
    ['Your code is 482916. It works for 10 minutes.', '', '482916'],
    ['000000482916', '000000', '482916'],
    ['4829', '482', '4829'],
    ['48', '482', '48'],
  ])('reads %j after %j as %j', (text, previousCode, expectedCode) => {
    expect(extractCode(text, previousCode)).toBe(expectedCode);
  });
});

describe('Apple', () => {
  const renderWithApple = (overrides) =>
    renderApp({ services: { appleSignIn: createFakeAppleSignIn(overrides) } });

  it('signs in with the token, its nonce and the authorization code', async () => {
    await renderApp();

    await press('Continue with Apple');

    expect(await screen.findByText('Signed in with Apple')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /auth/apple')[0].body).toEqual({
      identity_token: APPLE_CREDENTIAL.identityToken,
      authorization_code: APPLE_CREDENTIAL.authorizationCode,
      nonce: APPLE_CREDENTIAL.nonce,
    });
  });

  it('is not offered where it is unavailable', async () => {
    await renderWithApple({ isAvailable: async () => false });

    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  it('shows nothing after the user cancels', async () => {
    await renderWithApple({ requestCredential: async () => null });

    await press('Continue with Apple');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it("shows the server's refusal", async () => {
    fakeApi.refuse('POST /auth/apple', { status: 503, message: "We couldn't reach Apple." });
    await renderApp();

    await press('Continue with Apple');

    expect(screen.getByText("We couldn't reach Apple.")).toBeOnTheScreen();
  });

  it('points to email when the phone fails', async () => {
    await renderWithApple({ requestCredential: () => Promise.reject(new Error('native')) });

    await press('Continue with Apple');

    expect(screen.getByText(/Apple sign-in didn't finish/)).toBeOnTheScreen();
  });
});
