import { capture, clickFirstButton, stubApi, test } from './support';

async function captureFrom(page, heading, name) {
  const element = page.getByRole('heading', { name: heading }).first();
  await element.evaluate((node) => node.scrollIntoView());
  await capture(page, name);
}

function getSchoolPath(user) {
  return `/schools/${user.recruiter.school.id}`;
}

test('schools', async ({ captureStates, demo }) => {
  await captureStates('schools', {
    user: demo.player,
    path: '/schools',
    api: '/schools',
    empty: true,
  });
});

test('school profile', async ({ captureStates, demo, openApp }) => {
  const path = getSchoolPath(demo.recruiter);
  await captureStates('school', { user: demo.player, path, api: path });

  const page = await openApp(demo.player, path);
  await captureFrom(page, 'Recruiters', 'school-end');
  await clickFirstButton(page, 'Message');
  await capture(page, 'school-recruiter-chooser');
});

test('school without recruiters', async ({ demo, openApp }) => {
  const path = getSchoolPath(demo.newRecruiter);
  const school = { ...(await demo.player.api.get(path)), recruiters: [] };
  const beforeLoad = (page) => stubApi(page, path, school);
  await capture(await openApp(demo.player, path, { beforeLoad }), 'school-no-recruiters');
});

test('my school', async ({ demo, openApp }) => {
  const page = await openApp(demo.recruiter, getSchoolPath(demo.recruiter));
  await captureFrom(page, 'Openings', 'my-school');
  await clickFirstButton(page, 'Edit the Valorant Controller opening');
  await capture(page, 'opening-editor');
  await capture(
    await openApp(demo.newRecruiter, getSchoolPath(demo.newRecruiter)),
    'my-school-new',
  );
});

test('school editors', async ({ captureStates, demo }) => {
  const options = { user: demo.recruiter, api: getSchoolPath(demo.recruiter) };
  await captureStates('school-editor', { ...options, path: '/my-school/edit' });
  await captureStates('new-opening', { ...options, path: '/my-school/opening' });
});

test('school activity', async ({ captureStates, demo, openApp }) => {
  await captureFrom(await openApp(demo.player, '/'), 'School activity', 'activity-section');
  await captureStates('activity', {
    user: demo.player,
    path: '/school-activity',
    api: '/me/profile-views',
    empty: true,
  });
});

test('recruiter home', async ({ captureStates, demo, openApp }) => {
  await captureStates('home', { user: demo.recruiter, path: '/', api: '/recruiter-home' });
  await captureFrom(await openApp(demo.recruiter, '/'), 'Interested in you', 'home-interested');
  await capture(await openApp(demo.newRecruiter, '/'), 'home-new');
});

test('new players', async ({ captureStates, demo }) => {
  await captureStates('new-players', {
    user: demo.recruiter,
    path: '/new-matches',
    api: '/new-matches',
    empty: true,
  });
});

test('pipeline', async ({ captureStates, demo, openApp }) => {
  await captureStates('saved', { user: demo.recruiter, path: '/saved', api: '/saved-players' });
  await capture(await openApp(demo.newRecruiter, '/saved'), 'saved-empty');
});

test('stage and note', async ({ captureStates, demo }) => {
  await captureStates('stage-and-note', {
    user: demo.recruiter,
    path: `/saved/${demo.player.id}`,
    api: `/saved-players/${demo.player.id}`,
  });
});

test('compare', async ({ captureStates, demo, openApp }) => {
  const page = await openApp(demo.recruiter, '/saved');
  await clickFirstButton(page, 'Compare');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').nth(1).click();
  await capture(page, 'compare-picker');
  await page.getByRole('checkbox').nth(2).click();
  await clickFirstButton(page, 'Compare 3 players');
  await captureFrom(page, 'Head to head', 'compare-games');
  await captureStates('compare', {
    user: demo.recruiter,
    path: new URL(page.url()).pathname,
    api: '/pipeline/comparison',
  });
});

test('saved searches', async ({ captureStates, demo, openApp }) => {
  const path = '/saved?view=searches';
  await captureStates('searches', {
    user: demo.recruiter,
    path,
    api: '/saved-filters',
    empty: true,
  });
  const page = await openApp(demo.recruiter, path);
  await clickFirstButton(page, 'Edit Rocket League seniors');
  await capture(page, 'search-editor');

  const schoolPage = await openApp(demo.recruiter, getSchoolPath(demo.recruiter));
  await clickFirstButton(schoolPage, 'Find players for the Valorant Controller opening');
  await capture(schoolPage, 'opening-search');
  await clickFirstButton(schoolPage, 'Save search');
  await capture(schoolPage, 'save-search');
});
