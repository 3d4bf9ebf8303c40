import fs from 'node:fs';
import path from 'node:path';

import { uploadClip, waitForProcessing, writeVideo } from '../stack/clips';
import { clickButton, expect, generateName, goOffline, sendMessageAs, test } from './support';
import { createLiveTournament } from './support/tournaments';

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Resolves to the conversation's path. */
async function startConversation(stack, sender, recipient, body) {
  const { id } = await sender.api.post('/conversations', { member_id: recipient.id });
  await sendMessageAs(stack, sender, id, body);
  return `/conversations/${id}`;
}

test('acceptance 12: account deletion', async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
  organizer,
  runManageCommand,
  stack,
}) => {
  const player = await createPlayer({ state: 'GU' });
  const recruiter = await createVerifiedRecruiter();
  const videoPath = await writeVideo(path.join(stack.dataDirectory, `${player.id}.mp4`));
  const clip = await waitForProcessing(player, (await uploadClip(player, videoPath)).id);
  const { matches } = await createLiveTournament(organizer, [player, await createPlayer()]);
  await organizer.api.post(`/matches/${matches[0].id}/result`, { score_a: 2, score_b: 0 });
  await runManageCommand('recompute_national_ranks');
  await startConversation(stack, player, recruiter, 'Thanks for your time');
  const listPlayerIds = async (route) =>
    (await recruiter.api.get(route, { state: 'GU' })).results.map((row) => row.id);
  expect(await listPlayerIds('/rankings')).toContain(player.id);
  expect(await listPlayerIds('/players')).toContain(player.id);
  const recruiterPage = await openApp(recruiter, '/inbox');
  await expect(getVisibleText(recruiterPage, player.player.display_name)).toBeVisible();

  const page = await openApp(player, '/settings');
  await clickButton(page, 'Delete account');
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Delete my account');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(getVisibleText(recruiterPage, 'Deleted user')).toBeVisible();
  expect(await listPlayerIds('/rankings')).not.toContain(player.id);
  expect(await listPlayerIds('/players')).not.toContain(player.id);
  expect((await recruiter.api.request('GET', `/clips/${clip.id}`)).status).toBe(404);
});

test('a reported message leads to a suspension, whose reason the sender sees', async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
  organizer,
  stack,
}) => {
  const player = await createPlayer();
  const name = generateName('Coach');
  const recruiter = await createVerifiedRecruiter({ display_name: name });
  const conversationPath = await startConversation(stack, recruiter, player, 'Pay me for a tryout');
  const recruiterPage = await openApp(recruiter);

  const page = await openApp(player, conversationPath);
  await clickButton(page, /Pay me for a tryout/);
  await clickButton(page, /Report/);
  await page.getByRole('radio', { name: 'Scam or spam' }).click();
  await clickButton(page, 'Send report');
  await expect(page.getByText(/Report sent/)).toBeVisible();

  const organizerPage = await openApp(organizer, '/reports');
  await clickButton(organizerPage, new RegExp(name));
  await expect(organizerPage.getByText('Pay me for a tryout')).toBeVisible();
  await clickButton(organizerPage, 'Take action');
  await organizerPage.getByRole('checkbox', { name: 'Remove the message' }).click();
  await organizerPage.getByRole('checkbox', { name: /Suspend/ }).click();
  await organizerPage.getByRole('textbox', { name: 'Reason' }).fill('Asking a player for money');
  await clickButton(organizerPage, 'Confirm');

  await expect(recruiterPage.getByText(/Asking a player for money/)).toBeVisible();
  await expect(getVisibleText(page, 'Removed by FirstPick')).toBeVisible();
});

test('a player exports their data', async ({ createPlayer, openApp }) => {
  const player = await createPlayer();
  const page = await openApp(player, '/settings');

  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, /Export my data/);

  const dataExport = JSON.parse(fs.readFileSync(await (await downloadPromise).path(), 'utf8'));
  expect(dataExport.sections.player_profile[0].gamer_tag).toBe(player.player.gamer_tag);
});

test('the deletion page works without the app', async ({
  createPlayer,
  getSignInCode,
  page,
  stack,
}) => {
  const player = await createPlayer();
  await page.goto(`${stack.apiUrl}/legal/delete-account`);

  await page.getByLabel('The email you sign in with').fill(player.email);
  await clickButton(page, 'Email me a code');
  // Until the field appears, the newest code in the mail sink is the one that createPlayer used.
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await getSignInCode(player.email));
  await clickButton(page, 'Delete my account');

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  expect((await player.api.request('GET', '/me')).status).toBe(401);
});

test('deleting offline says so and keeps the account', async ({ createPlayer, openApp }) => {
  const player = await createPlayer();
  const page = await openApp(player, '/settings/delete-account');
  await page.getByRole('checkbox').click();
  await goOffline(page);

  await clickButton(page, 'Delete my account');

  await expect(page.getByRole('alert').filter({ hasText: "You're offline" }).last()).toBeVisible();
  expect((await player.api.request('GET', '/me')).status).toBe(200);
});
