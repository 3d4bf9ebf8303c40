import * as entry from '../e2e/support/entry';
import { capture, clickFirstButton, expect, generateName, stubApi, test } from './support';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await capture(page, 'welcome');

  await clickFirstButton(page, 'Continue with email');
  await capture(page, 'email');

  await stubApi(page, '/auth/code/request', null, 204);
  await page.getByRole('textbox', { name: 'Email' }).fill('maya.okafor@example.com');
  await clickFirstButton(page, 'Send code');
  await entry.getCodeInput(page).fill('482');
  await capture(page, 'code');

  await entry.getCodeInput(page).fill('482916');
  await expect(page.getByText(/That code has expired/)).toBeVisible();
  await capture(page, 'code-expired');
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

test('approvals', async ({ captureStates, openApp, demo }) => {
  await captureStates('approvals', {
    user: demo.organizer,
    path: '/approvals',
    api: '/approvals/recruiters',
    empty: true,
  });

  const page = await openApp(demo.organizer, '/approvals?tab=schools');
  await capture(page, 'approvals-schools');
  await clickFirstButton(page, /Reject Pinnacle/);
  await clickFirstButton(page, 'Not a college');
  await capture(page, 'approvals-reject');
});

test('games', async ({ captureStates, openApp, demo }) => {
  await captureStates('games', { user: demo.organizer, path: '/games', api: '/games' });

  const page = await openApp(demo.organizer, '/games');
  await clickFirstButton(page, /Valorant/);
  await capture(page, 'game-editor');
  await page.getByRole('button', { name: 'Add a role' }).scrollIntoViewIfNeeded();
  await capture(page, 'game-editor-roles');
});
