import { expect, generateName, test } from './support';

test('acceptance 4: a pending recruiter cannot message', async ({
  createPendingRecruiter,
  createPlayer,
  openApp,
}) => {
  const { player } = await createPlayer();
  const page = await openApp(await createPendingRecruiter(), '/players');

  await page.getByRole('searchbox').fill(player.gamer_tag);
  await page.getByRole('button', { name: new RegExp(player.gamer_tag) }).click();

  await expect(page.getByRole('heading', { name: player.display_name })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Message', exact: true })).toBeDisabled();
  await expect(page.getByText('Awaiting verification').filter({ visible: true })).toBeVisible();
});

test('a coach narrows a search with the filter sheet', async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
}) => {
  const surname = generateName('Okafor');
  await createPlayer({ display_name: `Maya ${surname}`, gpa: 3.9, visibility: 'recruiters' });
  await createPlayer({ display_name: `Jonah ${surname}`, gpa: 3.1 });
  const page = await openApp(await createVerifiedRecruiter(), '/players');
  await page.getByRole('searchbox').fill(surname);
  await expect(page.getByText('2 players · by Varsity Score')).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('Game', { exact: true }).selectOption({ label: 'Valorant' });
  await page.getByLabel('Minimum GPA').fill('3,5');
  await page.getByRole('button', { name: 'Show 1 player' }).click();

  await expect(page.getByText(`Maya ${surname}`)).toBeVisible();
  await expect(page.getByText(`Jonah ${surname}`)).toHaveCount(0);
});

test('a player adds a game and corrects a refused bio', async ({ createPlayer, openApp }) => {
  const user = await createPlayer();
  const page = await openApp(user, `/players/${user.id}`);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('About you').fill('Add me on discord');

  await page.getByRole('button', { name: 'Add a game' }).click();
  await page.getByRole('button', { name: 'Rocket League' }).click();
  await page.getByLabel('Rank', { exact: true }).selectOption({ label: 'Champion' });
  await page.getByRole('button', { name: 'Add MMR (2v2)' }).click();
  await page.getByLabel('MMR (2v2) value').fill('1,450');
  await page.getByRole('button', { name: 'Save game' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByText(/Remove the chat invite/)).toBeVisible();
  await page.getByLabel('About you').fill('Team captain.');
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByLabel('About you')).toHaveCount(0);
  await expect(page.getByText('Team captain.')).toBeVisible();
  await expect(page.getByText('1,450')).toBeVisible();
});

test('an organizer verifies a GPA', async ({ createPlayer, openApp, organizer }) => {
  const user = await createPlayer({ gpa: 3.6 });
  const page = await openApp(organizer, `/players/${user.id}`);

  await page.getByRole('button', { name: 'Verify GPA of 3.60' }).click();
  await page.getByRole('button', { name: 'Verify', exact: true }).click();

  await expect(page.getByText('GPA, verified')).toBeVisible();
});
