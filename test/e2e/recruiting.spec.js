import fs from 'node:fs';

import { clickButton, expect, findGame, generateName, getButton, test } from './support';

const PNG_PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

function getSchoolPath(recruiter) {
  return `/schools/${recruiter.recruiter.school.id}`;
}

test('acceptance 11: school filters', async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
}) => {
  const player = await createPlayer();
  const prefix = generateName('Filter');
  async function createSchool(name, gameName, offersScholarship) {
    const coach = await createVerifiedRecruiter({
      school_request: { name: `${prefix} ${name}`, state: 'OH' },
    });
    const games = [(await findGame(coach, gameName)).id];
    await coach.api.patch(getSchoolPath(coach), { games, offers_scholarship: offersScholarship });
  }
  await createSchool('Both', 'Overwatch', true);
  await createSchool('Unfunded', 'Overwatch', false);
  await createSchool('Elsewhere', 'Fortnite', true);
  const page = await openApp(player, '/schools');
  const schools = page.getByRole('button', { name: prefix });
  await page.getByRole('searchbox').fill(prefix);
  await expect(schools).toHaveCount(3);

  await page.getByRole('checkbox', { name: 'Scholarships' }).click();
  await clickButton(page, 'Game: All games');
  await page.getByRole('radio', { name: 'Overwatch' }).click();

  await expect(schools).toHaveText([new RegExp(`${prefix} Both`)]);
});

test("a coach's path: opening, search, save, compare, message, export", async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
}) => {
  const coach = await createVerifiedRecruiter();
  const game = await findGame(coach, 'Apex Legends');
  const createApexPlayer = (firstName, rankTier) =>
    createPlayer({
      display_name: `${firstName} ${generateName('M')}`,
      game_entries: [{ game_id: game.id, rank_tier: rankTier }],
    });
  const players = [
    await createApexPlayer('Zoë', 10),
    await createApexPlayer('=Max', 9),
    await createApexPlayer('Low', 8),
  ];
  const [firstName, secondName, lowName] = players.map((user) => user.player.display_name);
  const page = await openApp(coach, getSchoolPath(coach));

  await test.step('list an opening', async () => {
    await clickButton(page, 'Add opening');
    await page.getByLabel('Game', { exact: true }).selectOption({ label: game.name });
    await page.getByLabel('Minimum rank').selectOption({ label: game.tier_names[8] });
    await clickButton(page, 'Save');
  });

  await test.step('search and save', async () => {
    await clickButton(page, `Find players for the ${game.name} opening`);
    for (const name of [firstName, secondName]) {
      await clickButton(page, `Save ${name}`);
      await expect(getButton(page, `Remove ${name} from Saved`)).toBeVisible();
    }
    await expect(page.getByText(lowName)).toHaveCount(0);
  });

  await test.step('compare', async () => {
    await page.getByRole('tab', { name: 'Saved' }).click();
    await clickButton(page, 'Compare');
    await page.getByRole('checkbox', { name: firstName }).click();
    await page.getByRole('checkbox', { name: secondName }).click();
    await clickButton(page, 'Compare 2 players');
    await expect(page.getByLabel(`${firstName}, Rank: ${game.tier_names[9]}, best`)).toBeVisible();
  });

  await test.step('message', async () => {
    await page.getByRole('button', { name: firstName }).click();
    await clickButton(page, 'Message');
    await page.getByRole('textbox', { name: 'Message' }).fill('We would love to talk.');
    await clickButton(page, 'Send');
    await expect(page.getByText('Delivered')).toBeVisible();
    for (let depth = 3; depth > 0; depth -= 1) await getButton(page, 'Back').last().click();
    await expect(page.getByRole('tab', { name: 'Contacted · 1' })).toBeVisible();
  });

  await test.step('export', async () => {
    const download = page.waitForEvent('download');
    await clickButton(page, 'Export CSV');
    const csv = fs.readFileSync(await (await download).path(), 'utf8');
    expect(csv).toMatch(/^\uFEFFName,Gamer tag,Stage/);
    expect(csv).toContain(`${firstName},${players[0].player.gamer_tag},Contacted`);
    expect(csv).toContain(`'${secondName},${players[1].player.gamer_tag},Prospect`);
    expect(csv).not.toContain('@');
  });
});

test('a player who ranks up is new on Recruiter Home until the coach looks', async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
  runManageCommand,
}) => {
  const [coach, user] = [await createVerifiedRecruiter(), await createPlayer()];
  const gameId = (await findGame(user, 'Valorant')).id;
  const criteria = { q: user.player.gamer_tag, game_id: gameId, min_rank_tier: 9 };
  await coach.api.post('/saved-filters', { name: 'Top tier', criteria });
  await user.api.post(`/players/${user.id}/game-entries`, { game_id: gameId, rank_tier: 9 });
  // Other tests' players may exceed the backlog that Home evaluates without the periodic task.
  const refreshCode = 'from recruiting import tasks; tasks.refresh_saved_filters()';
  await runManageCommand('shell', '--command', refreshCode);
  const page = await openApp(coach, '/');
  await expect(page.getByText('New in Top tier')).toBeVisible();

  await clickButton(page, 'See all new players');
  await expect(page.getByText(/Newly matching since you last looked/)).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByText("You're all caught up")).toBeVisible();
});

test('a follow reaches the coach, and the coach’s look reaches the player', async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
}) => {
  const [coach, user] = [await createVerifiedRecruiter(), await createPlayer()];
  const playerPage = await openApp(user, getSchoolPath(coach));
  await clickButton(playerPage, 'Follow');
  await expect(playerPage.getByText(/Its coaches can see your interest/)).toBeVisible();

  const coachPage = await openApp(coach, '/');
  await expect(coachPage.getByRole('heading', { name: 'Interested in you' })).toBeVisible();
  const viewRecorded = coachPage.waitForResponse(
    (response) => response.url().endsWith('/views') && response.status() === 204,
  );
  await coachPage.getByText(user.player.gamer_tag).click();
  await viewRecorded;

  const homePage = await openApp(user, '/');
  await expect(homePage.getByRole('button', { name: coach.recruiter.school.name })).toContainText(
    'Viewed your profile',
  );
});

test('a coach is refused a non-image, then uploads a logo', async ({
  createVerifiedRecruiter,
  openApp,
}) => {
  const page = await openApp(await createVerifiedRecruiter(), '/my-school/edit');
  async function pickLogo(buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, 'Add logo');
    await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  }

  await pickLogo(Buffer.from('not an image'));
  await expect(page.getByText(/We couldn't read that image/)).toBeVisible();
  await pickLogo(PNG_PIXEL);

  await expect(page.locator('img[src*="/media/logos/"]')).toHaveJSProperty('naturalWidth', 1);
});
