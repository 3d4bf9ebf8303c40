import { expect, goOffline, goOnline, sendMessage, sendMessageAs, test as base } from './support';

const test = base.extend({
  /** A player and a verified recruiter, with a conversation that has no messages yet. */
  pair: async ({ createPlayer, createVerifiedRecruiter }, provide) => {
    const player = await createPlayer();
    const recruiter = await createVerifiedRecruiter({ display_name: 'Coach Bell' });
    const { id } = await recruiter.api.post('/conversations', { member_id: player.id });
    await provide({ player, recruiter, conversationId: id, path: `/conversations/${id}` });
  },
});

async function listBodies(user, path) {
  const { results } = await user.api.get(`${path}/messages`);
  return results.map((message) => message.body).reverse();
}

const getStatus = (page, status) => page.getByText(status, { exact: true });

test('acceptance 5: a recruiter starts a conversation', async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
}) => {
  const player = await createPlayer();
  const recruiter = await createVerifiedRecruiter({ display_name: 'Coach Bell' });
  const playerPage = await openApp(player, '/inbox');
  await expect(playerPage.getByText('No messages yet')).toBeVisible();
  const recruiterPage = await openApp(recruiter, `/players/${player.id}`);

  await recruiterPage.getByRole('button', { name: 'Message', exact: true }).click();
  await sendMessage(recruiterPage, 'We watched your final.');

  const notice = playerPage.getByTestId('push-notice');
  await expect(notice).toHaveText('Coach Bell We watched your final.');
  await expect(playerPage.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  await expect(getStatus(recruiterPage, 'Delivered')).toBeVisible();

  await notice.click();
  await expect(playerPage.getByLabel('Coach Bell: We watched your final.')).toBeVisible();
  await expect(getStatus(recruiterPage, 'Read')).toBeVisible();

  await sendMessage(playerPage, 'Thank you!');
  await expect(recruiterPage.getByTestId('message-list').getByText('Thank you!')).toBeVisible();
});

test('acceptance 10: a message written offline is delivered after reconnecting', async ({
  pair,
  openApp,
}) => {
  const page = await openApp(pair.player, pair.path);
  await expect(page.getByText(/FirstPick verified this recruiter/)).toBeVisible();
  await goOffline(page);

  await sendMessage(page, 'What time does it start?');
  await expect(getStatus(page, 'Sending')).toBeVisible();
  await expect(page.getByText("You're offline. Messages send when you reconnect.")).toBeVisible();
  expect(await listBodies(pair.recruiter, pair.path)).toEqual([]);

  await goOnline(page);
  await expect(getStatus(page, 'Delivered')).toBeVisible();
  expect(await listBodies(pair.recruiter, pair.path)).toEqual(['What time does it start?']);
});

test('the queue and a draft survive a cold start offline', async ({ pair, openApp }) => {
  const page = await openApp(pair.player, pair.path);
  await page.waitForFunction(() => localStorage['query-cache']?.includes('Coach Bell'));
  await goOffline(page);
  await sendMessage(page, 'One');
  await sendMessage(page, 'Two');
  await page.getByRole('textbox', { name: 'Message' }).fill('Half a thought');

  await page.reload();
  await expect(getStatus(page, 'Sending')).toHaveCount(2);
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');

  await goOnline(page);
  await expect(getStatus(page, 'Delivered')).toHaveCount(2);
  expect(await listBodies(pair.recruiter, pair.path)).toEqual(['One', 'Two']);
});

test('reading on one device clears the badge on another', async ({ pair, openApp, stack }) => {
  await sendMessageAs(stack, pair.recruiter, pair.conversationId, 'Hello');
  const otherDevice = await openApp(pair.player, '/inbox');
  await expect(otherDevice.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

  await openApp(pair.player, pair.path);

  await expect(otherDevice.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test("a revoked recruiter's next send is refused and keeps its text", async ({
  pair,
  openApp,
  organizer,
}) => {
  const page = await openApp(pair.recruiter, pair.path);
  await expect(page.getByText(/Most players are minors/)).toBeVisible();
  await goOffline(page);
  await sendMessage(page, 'Still there?');

  await organizer.api.post(`/recruiters/${pair.recruiter.id}/revoke`, {
    reason: 'Left the school',
  });
  await goOnline(page);

  await expect(page.getByText(/Not sent\. Only verified recruiters/)).toBeVisible();
  await expect(page.getByLabel('You: Still there?')).toBeVisible();
  expect(await listBodies(pair.player, pair.path)).toEqual([]);
});

test('a block hides the conversation until it is lifted', async ({ pair, openApp, stack }) => {
  await sendMessageAs(stack, pair.recruiter, pair.conversationId, 'Hello');
  const page = await openApp(pair.player, '/inbox');
  await page.getByRole('button', { name: /^Coach Bell/ }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: /Stop their messages/ }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.goto('/settings/blocked-users');
  await page.getByRole('button', { name: 'Unblock Coach Bell' }).click();
  await page.getByRole('button', { name: 'Unblock', exact: true }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  expect((await pair.player.api.get('/conversations')).results).toHaveLength(1);
});
