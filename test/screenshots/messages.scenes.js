import {
  capture,
  expect,
  failApi,
  goOffline,
  goOnline,
  sendMessage,
  stubApi,
  test,
} from './support';

async function findConversation(user, memberName) {
  const { results } = await user.api.get('/conversations');
  const { id } = results.find(({ member }) => member.display_name === memberName);
  return `/conversations/${id}`;
}

test('inbox', async ({ captureStates, demo, openApp }) => {
  await captureStates('inbox', {
    user: demo.player,
    path: '/inbox',
    api: '/conversations',
  });
  await capture(await openApp(demo.newPlayer, '/inbox'), 'inbox-empty');
  await capture(await openApp(demo.recruiter, '/inbox'), 'inbox-recruiter');
  await capture(await openApp(demo.pendingRecruiter, '/inbox'), 'inbox-pending-recruiter');
});

test('conversation', async ({ captureStates, demo }) => {
  const path = await findConversation(demo.player, 'Renee Bell');
  await captureStates('conversation', {
    user: demo.player,
    path,
    api: `${path}/messages`,
    empty: true,
  });
});

test('conversation with a queued message, and its menus', async ({ demo, openApp }) => {
  const page = await openApp(demo.player, await findConversation(demo.player, 'Renee Bell'));
  await page.getByLabel(/^Renee Bell: Would you/).click();
  await capture(page, 'message-menu');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await goOffline(page);
  await sendMessage(page, 'What time does it start?');
  await capture(page, 'conversation-sending');

  await page.getByRole('button', { name: 'More options' }).click();
  await capture(page, 'conversation-menu');
  await page.getByRole('button', { name: /Stop their messages/ }).click();
  await capture(page, 'block-confirmation');
});

test('long draft', async ({ demo, openApp }) => {
  const path = await findConversation(demo.player, 'Alexandria Montgomery-Featherstonehaugh');
  const page = await openApp(demo.player, path);
  await page.getByRole('textbox', { name: 'Message' }).fill('I would love to visit. '.repeat(90));
  await capture(page, 'conversation-long-draft');
});

test('refused message', async ({ createPlayer, createVerifiedRecruiter, openApp }) => {
  const player = await createPlayer({ display_name: 'Jonah T.', visibility: 'recruiters' });
  const recruiter = await createVerifiedRecruiter();
  const { id } = await recruiter.api.post('/conversations', { member_id: player.id });
  const page = await openApp(recruiter, `/conversations/${id}`);
  await sendMessage(page, 'Hi Jonah, do you have a minute this week?');
  await expect(page.getByText('Delivered')).toBeVisible();

  await goOffline(page);
  await sendMessage(page, 'Following up on my last message.');
  await player.api.post('/blocks', { user_id: recruiter.id });
  await goOnline(page);
  await expect(page.getByText(/Not sent/)).toBeVisible();
  await capture(page, 'conversation-refused');

  await page.getByLabel(/^You: Following up/).click();
  await capture(page, 'refused-message-menu');
});

test('conversation that cannot be loaded', async ({ demo, openApp }) => {
  const path = await findConversation(demo.player, 'Renee Bell');
  const page = await openApp(demo.player, path, {
    beforeLoad: (newPage) => failApi(newPage, path),
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'conversation-header-error');
});

test('deleted member', async ({ demo, openApp }) => {
  const path = await findConversation(demo.player, 'Lucia Arrieta');
  const conversation = await demo.player.api.get(path);
  Object.assign(conversation.member, {
    display_name: 'Deleted user',
    is_deleted: true,
    recruiter: null,
  });
  const beforeLoad = (page) =>
    stubApi(page, path, { ...conversation, send_refusal: 'This account was deleted.' });
  await capture(await openApp(demo.player, path, { beforeLoad }), 'conversation-deleted');
});

test('blocked users', async ({ captureStates, demo }) => {
  await captureStates('blocked-users', {
    user: demo.player,
    path: '/settings/blocked-users',
    api: '/blocks',
    empty: true,
  });
});
