import {
  capture,
  captureOffline,
  clickFirstButton,
  stubApi,
  stubLongValues,
  test,
} from './support';

async function getReportPath(organizer, targetType) {
  const { results } = await organizer.api.get('/reports', { status: 'open' });
  return `/reports/${results.find((report) => report.target_type === targetType).id}`;
}

test('console', async ({ captureStates, organizer }) => {
  await captureStates('console', { user: organizer, path: '/', api: '/console' });
});

test('empty console', async ({ openApp, organizer }) => {
  async function beforeLoad(page) {
    const queueCounts = { disputed: 0, conflicting: 0, agreed: 0, ready: 0, live: 0, done: 0 };
    await stubApi(page, '/matches/counts', queueCounts);
    await stubApi(page, '/console', {
      open_reports: 0,
      pending_recruiters: 0,
      requested_schools: 0,
    });
    await stubApi(page, '/tournaments');
  }
  await capture(await openApp(organizer, '/', { beforeLoad }), 'console-empty');
});

test('file a report', async ({ demo, openApp }) => {
  async function openReportForm(beforeLoad) {
    const page = await openApp(demo.recruiter, `/players/${demo.player.id}`, { beforeLoad });
    await clickFirstButton(page, /More/);
    await clickFirstButton(page, /Report/);
    await page.getByRole('radio', { name: 'Fake profile or stats' }).click();
    return page;
  }

  const page = await openReportForm();
  await capture(page, 'file-report');
  await captureOffline(page, 'file-report-offline');
  await capture(await openReportForm(stubLongValues), 'file-report-long');
});

test('reports', async ({ captureStates, organizer }) => {
  await captureStates('reports', {
    user: organizer,
    path: '/reports',
    api: '/reports',
    empty: true,
  });
});

test('report', async ({ captureStates, openApp, organizer }) => {
  const path = await getReportPath(organizer, 'message');
  await captureStates('report', { user: organizer, path, api: path });
  const page = await openApp(organizer, await getReportPath(organizer, 'clip'));
  await capture(page, 'report-clip');
  await clickFirstButton(page, 'Take action');
  await capture(page, 'report-action');
});

test('users', async ({ captureStates, openApp, organizer }) => {
  await captureStates('users', { user: organizer, path: '/users', api: '/users', empty: true });
  const page = await openApp(organizer, '/users');
  await page.getByRole('searchbox').fill('ma');
  await page.getByText('Results').waitFor();
  await capture(page, 'users-search');
});

test('user', async ({ captureStates, demo, openApp, organizer }) => {
  const { results } = await organizer.api.get('/users', { status: 'suspended' });
  const path = `/users/${results[0].id}`;
  await captureStates('user', { user: organizer, path, api: path });
  const page = await openApp(organizer, `/users/${demo.recruiter.id}`);
  await capture(page, 'user-recruiter');
  await clickFirstButton(page, 'Suspend account');
  await capture(page, 'user-suspend');
});

test('audit log', async ({ captureStates, organizer }) => {
  await captureStates('audit-log', {
    user: organizer,
    path: '/audit-log',
    api: '/audit-log',
    empty: true,
  });
});
