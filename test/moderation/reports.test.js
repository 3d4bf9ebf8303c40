import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { randomUUID } from 'node:crypto';

import { buildLinkClip } from '../fake-api/handlers/clips';
import { buildReport } from '../fake-api/handlers/moderation';
import {
  buildOrganizerUser,
  buildPlayerUser,
  emitSocketFrame,
  fakeApi,
  fillField,
  press,
  renderApp,
  setOffline,
} from '../support';

const getResolutions = () =>
  fakeApi.getRequests('POST /reports/{report_id}/resolve').map(({ body }) => body);

async function openReport(report = buildReport()) {
  fakeApi.state.reports.push(report);
  await renderApp({
    user: buildOrganizerUser(),
    route: 'ReportDetail',
    params: { reportId: report.id },
  });
}

describe('filing a report', () => {
  const params = { targetType: 'message', targetId: randomUUID() };

  it('sends the chosen reason with the details', async () => {
    await renderApp({ user: buildPlayerUser(), route: 'Report', params });

    await press('Scam or spam', 'radio');
    await fillField(/Tell us more/, ' Asked for money ');
    await press('Send report');

    expect(fakeApi.getRequests('POST /reports')[0].body).toEqual({
      target_type: 'message',
      target_id: params.targetId,
      reason: 'Scam or spam: Asked for money',
    });
  });

  it('keeps the details while offline', async () => {
    await renderApp({ user: buildPlayerUser(), route: 'Report', params });
    await press('Scam or spam', 'radio');
    await fillField(/Tell us more/, 'Asked for money');
    await setOffline(true);

    await press('Send report');

    expect(screen.getByDisplayValue('Asked for money')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /reports')).toEqual([]);
  });

  it('says how to show staff a message when the target is a user', async () => {
    await renderApp({
      user: buildPlayerUser(),
      route: 'Report',
      params: { ...params, targetType: 'user' },
    });

    expect(await screen.findByText(/choose Report message/)).toBeOnTheScreen();
  });
});

describe('reviewing reports', () => {
  it('leads from the console to the reported messages', async () => {
    fakeApi.state.reports.push(buildReport());
    await renderApp({ user: buildOrganizerUser() });

    await press('Reports: 1');
    await press(/Makes me feel unsafe/);

    expect(await screen.findByText('Keep this secret')).toBeOnTheScreen();
    expect(screen.getByText('Hello coach')).toBeOnTheScreen();
  });

  it('counts a new report on the open console', async () => {
    await renderApp({ user: buildOrganizerUser() });
    await screen.findByRole('button', { name: 'Reports: 0' });
    const report = buildReport();
    fakeApi.state.reports.push(report);

    await emitSocketFrame({
      type: 'notification.new',
      notification: { id: report.id, kind: 'account', title: 'Reported', body: '', path: '/' },
    });

    expect(await screen.findByRole('button', { name: 'Reports: 1' })).toBeOnTheScreen();
  });

  it('lists resolved reports with their outcome', async () => {
    fakeApi.state.reports.push(buildReport({ status: 'resolved', is_content_removed: true }));
    await renderApp({ user: buildOrganizerUser(), route: 'Reports' });

    await press('Resolved', 'tab');

    expect(await screen.findByText('Content removed')).toBeOnTheScreen();
  });

  it('leads from an empty queue to the resolved reports', async () => {
    await renderApp({ user: buildOrganizerUser(), route: 'Reports' });

    await press('See resolved');

    expect(screen.getByRole('tab', { name: 'Resolved' })).toBeSelected();
  });

  it('dismisses after a confirmation', async () => {
    await openReport();

    await press('Dismiss');
    await press('Dismiss report');

    expect(getResolutions()).toEqual([{}]);
  });

  it('sends the chosen actions with the reason', async () => {
    await openReport();

    await press('Take action');
    await press('Suspend Coach Bell', 'checkbox');
    await fillField('Reason', 'Unsafe messages');
    await press('Confirm');

    expect(getResolutions()).toEqual([
      { removes_content: false, suspends_user: true, note: 'Unsafe messages' },
    ]);
  });

  it('does not turn "Take action" without an action into a dismissal', async () => {
    await openReport();

    await press('Take action');
    await fillField('Reason', 'Unsafe messages');
    await press('Confirm');

    expect(await screen.findByText('Choose at least one action.')).toBeOnTheScreen();
    expect(getResolutions()).toEqual([]);
  });

  it('opens a reported link', async () => {
    const clip = buildLinkClip();
    await openReport(buildReport({ target_type: 'clip', clip }));

    await press('Watch the clip');

    expect(openBrowserAsync.mock.lastCall[0]).toBe(clip.url);
  });

  it('says so when a reported clip is gone', async () => {
    await openReport(buildReport({ target_type: 'clip' }));

    expect(await screen.findByText('This clip has been deleted.')).toBeOnTheScreen();
  });
});
