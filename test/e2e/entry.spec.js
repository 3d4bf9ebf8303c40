import { expect, generateEmail, generateName, goOffline, stallApi, test } from './support';
import {
  clickContinue,
  fillBirthStep,
  fillProfileStep,
  fillRecruiterDetails,
  getCodeInput,
  onboardPlayer,
  requestCode,
  signInByEmail,
} from './support/entry';

const REQUEST_TIMEOUT_MS = 15_000;

test('acceptance 1: a new player starts at 1000 and unranked', async ({
  openApp,
  getSignInCode,
}) => {
  const page = await openApp(null);
  await signInByEmail(page, generateEmail(), getSignInCode);

  await onboardPlayer(page, { name: 'Theo P.', gamerTag: generateName('tag') });

  await expect(page.getByRole('tab', { name: /Home/, selected: true })).toBeVisible();
  await expect(page.getByText('1,000', { exact: true }).first()).toBeVisible();
  await expect(page.getByText('Unranked', { exact: true })).toBeVisible();
});

test('a token from the Apple stand-in signs in', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Continue with Apple' }).click();

  await expect(page.getByText('Signed in as apple.user@firstpick.example')).toBeVisible();
});

test('a wrong code stays with its message, and the right one then works', async ({
  openApp,
  getSignInCode,
}) => {
  const email = generateEmail();
  const page = await openApp(null);
  await requestCode(page, email);
  await getCodeInput(page).waitFor();
  const code = await getSignInCode(email);
  const wrongCode = code === '000000' ? '111111' : '000000';

  await getCodeInput(page).pressSequentially(wrongCode);
  await expect(page.getByText(/That code isn't right/)).toBeVisible();
  await expect(getCodeInput(page)).toHaveValue(wrongCode);

  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText('What brings you here?')).toBeVisible();
});

test('a code that is no longer valid stays with its message', async ({
  openApp,
  signIn,
  getSignInCode,
}) => {
  const { email } = await signIn();
  const usedCode = await getSignInCode(email);
  const page = await openApp(null, '/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'I already have a code' }).click();

  await getCodeInput(page).fill(usedCode);

  await expect(page.getByText('That code has expired. Ask for a new one.')).toBeVisible();
  await expect(getCodeInput(page)).toHaveValue(usedCode);
});

test('without a connection the email stays with a message', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp(null, '/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await goOffline(page);

  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByText(/You're offline. Check your connection/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('a request without a reply times out and keeps the email', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await stallApi(page, '/auth/code/request');

  await requestCode(page, email);

  await expect(page.getByRole('button', { name: 'Send code' })).toBeDisabled();
  await expect(page.getByText(/That took too long/)).toBeVisible({
    timeout: 2 * REQUEST_TIMEOUT_MS,
  });
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('a taken gamer tag is refused at its step', async ({ openApp, signIn, createPlayer }) => {
  const gamerTag = (await createPlayer()).player.gamer_tag.toUpperCase();
  const page = await openApp(await signIn(), '/onboarding/player');
  await fillBirthStep(page);
  await clickContinue(page);
  await fillProfileStep(page, { name: 'Theo P.', gamerTag });

  await clickContinue(page);

  await expect(page.getByText('That gamer tag is taken. Try another.')).toBeVisible();
  await expect(page.getByLabel('Gamer tag')).toHaveValue(gamerTag);
});

test('a child is refused at the first step and loses the account', async ({ openApp, signIn }) => {
  const child = await signIn();
  const page = await openApp(child, '/onboarding/player');
  await fillBirthStep(page, 11);

  await clickContinue(page);

  await expect(page.getByText(/We've erased your account/)).toBeVisible();
  expect((await child.api.request('GET', '/me')).status).toBe(401);
});

test("a rejection reaches the recruiter's open app, who applies again", async ({
  openApp,
  signIn,
  organizer,
}) => {
  const recruiter = await signIn();
  const page = await openApp(recruiter, '/onboarding/recruiter');
  await page.getByRole('button', { name: "My school isn't listed" }).click();
  await page.getByLabel('School name').fill(generateName('Westhaven '));
  await page.getByRole('combobox', { name: 'State' }).selectOption({ label: 'Oregon' });
  await page.getByRole('button', { name: 'Use this school' }).click();
  await fillRecruiterDetails(page, 'Jun Nakamura');
  await page.getByRole('button', { name: 'Submit for verification' }).click();
  await expect(page.getByText("We're verifying your account")).toBeVisible();

  await organizer.api.post(`/recruiters/${recruiter.id}/reject`, { reason: 'Not on staff.' });

  await page.getByRole('button', { name: 'Apply again' }).click();
  await page.getByRole('button', { name: 'Submit for verification' }).click();
  await expect(page.getByText("We're verifying your account")).toBeVisible();
});
