import * as entry from '../e2e/support/entry';
import {
  capture,
  captureOffline,
  clickFirstButton,
  expect,
  failApi,
  generateName,
  restoreApi,
  stallApi,
  stubApi,
  stubLongValues,
  test,
} from './support';

const DIRECTORY_API = '/school-directory';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await capture(page, 'welcome');

  await clickFirstButton(page, 'Continue with email');
  await capture(page, 'email');

  await clickFirstButton(page, 'Send code');
  await capture(page, 'email-missing');

  await stubApi(page, '/auth/code/request', null, 204);
  await page
    .getByRole('textbox', { name: 'Email' })
    .fill('maximiliana.featherstonhaugh@example.com');
  await clickFirstButton(page, 'Send code');
  await entry.getCodeInput(page).fill('482');
  await capture(page, 'code');

  await entry.getCodeInput(page).fill('482916');
  await expect(page.getByText(/That code has expired/)).toBeVisible();
  await capture(page, 'code-expired');
  await captureOffline(page, 'code-offline');
});

test('suspended', async ({ openApp, demo }) => {
  const refusal = {
    code: 'account_suspended',
    message:
      'Your account is suspended. Reason: Repeated spam.\nTo appeal, email support@firstpick.example.',
    fields: {},
  };
  const page = await openApp(demo.player, '/', {
    beforeLoad: (newPage) => stubApi(newPage, '/me', refusal, 401),
  });
  await expect(page.getByText(/Your account is suspended/)).toBeVisible();
  await capture(page, 'welcome-suspended');
});

test('player onboarding', async ({ openApp, signIn, demo }) => {
  const page = await openApp(await signIn());
  await capture(page, 'role');

  await clickFirstButton(page, /I'm a player/);
  await capture(page, 'player-birth');

  await entry.fillBirthStep(page);
  await entry.clickContinue(page);
  await entry.fillProfileStep(page, { name: 'Maya O.', gamerTag: demo.player.player.gamer_tag });
  await entry.clickContinue(page);
  await expect(page.getByText(/gamer tag is taken/)).toBeVisible();
  await capture(page, 'player-tag-taken');

  await page.getByLabel('Gamer tag').fill(generateName('tag'));
  await entry.clickContinue(page);
  await entry.pickGame(page, 'Valorant');
  await capture(page, 'player-games');

  await entry.clickContinue(page);
  await entry.fillRankStep(page);
  await page.getByRole('radio', { name: 'Duelist' }).click();
  await capture(page, 'player-ranks');

  await entry.clickContinue(page);
  await entry.fillPrivacyStep(page);
  await capture(page, 'player-privacy');
});

test('player onboarding without the games', async ({ openApp, signIn }) => {
  const page = await openApp(await signIn(), '/onboarding/player', {
    beforeLoad: (newPage) => failApi(newPage, '/games'),
  });
  await entry.fillBirthStep(page);
  await entry.clickContinue(page);
  await page.getByLabel('Gamer tag').waitFor();
  await capture(page, 'player-profile');

  await entry.fillProfileStep(page, { name: 'Maya O.', gamerTag: generateName('tag') });
  await entry.clickContinue(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'player-games-error');
});

test('under age', async ({ openApp, signIn }) => {
  const page = await openApp(await signIn(), '/onboarding/player');
  await entry.fillBirthStep(page, 10);
  await entry.clickContinue(page);
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await capture(page, 'welcome-under-age');
});

test('school picker without results', async ({ openApp, signIn }) => {
  const page = await openApp(await signIn(), '/onboarding/recruiter');
  await stallApi(page, DIRECTORY_API);
  await page.getByRole('searchbox').fill('larks');
  await capture(page, 'school-picker-loading', { isLoading: true });

  await restoreApi(page);
  await failApi(page, DIRECTORY_API);
  await page.getByRole('searchbox').fill('lakem');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'school-picker-error');
});

test('recruiter onboarding', async ({ openApp, signIn }) => {
  const page = await openApp(await signIn(), '/onboarding/recruiter');
  const searchBox = page.getByRole('searchbox');
  await capture(page, 'school-picker');

  await searchBox.fill('Ferncliff College');
  await expect(page.getByText('No college matches')).toBeVisible();
  await capture(page, 'school-picker-empty');

  await clickFirstButton(page, 'Request this school');
  await capture(page, 'school-request');

  await clickFirstButton(page, 'Close');
  await searchBox.fill('larks');
  await expect(page.getByText('Larkspur Community College')).toBeVisible();
  await capture(page, 'school-picker-results');

  await clickFirstButton(page, /Eastgate Campus/);
  await entry.fillRecruiterDetails(page, 'Riley Bell');
  await capture(page, 'recruiter-details');
});

test('application status', async ({ openApp, demo }) => {
  await capture(await openApp(demo.pendingRecruiter), 'recruiter-pending');

  const page = await openApp(demo.rejectedRecruiter);
  await capture(page, 'recruiter-rejected');
  await clickFirstButton(page, 'Apply again');
  await capture(page, 'recruiter-apply-again');
});

test('recruiter profile', async ({ openApp, demo }) => {
  const page = await openApp(demo.recruiter, '/recruiter-profile', { beforeLoad: stubLongValues });
  await capture(page, 'recruiter-profile-long');
  await captureOffline(page, 'recruiter-profile-offline');
});
