import fs from 'node:fs';
import path from 'node:path';

import demoAccounts from '../../../dev/demo/accounts.json';
import {
  expect,
  failApi,
  goOffline,
  restoreApi,
  stallApi,
  stubApi,
  test as e2eTest,
} from '../../e2e/support';
import { createApiClient } from '../../stack/apiClient';
import { signIn } from '../../stack/users';
import { capture } from './capture';
import { stubLongValues } from './longValues';
import { emulateTextScale } from './textScale';

export * from '../../e2e/support/helpers';
export { capture, stubLongValues };

/** The states that `captureStates` adds to the full one. */
const STATES = (process.env.STATES ?? 'offline,long,loading,error,empty').split(',');

/** Clicks the first button whose name contains `name`. The demo world repeats many. */
export async function clickFirstButton(page, name) {
  await page.getByRole('button', { name }).first().click();
}

/** Takes `page` offline and captures it once it says so. */
export async function captureOffline(page, name) {
  await goOffline(page);
  await expect(
    page
      .getByText(/offline/i)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await capture(page, name);
}

/** An address gets 5 codes an hour, so sessions are kept in a file that outlives a worker. */
async function signInDemoAccounts(stack) {
  const sessionsPath = path.join(stack.dataDirectory, 'demo-sessions.json');
  if (!fs.existsSync(sessionsPath)) {
    const entries = await Promise.all(
      Object.entries(demoAccounts).map(async ([name, { email }]) => [
        name,
        await signIn(stack, email),
      ]),
    );
    fs.writeFileSync(sessionsPath, JSON.stringify(entries));
  }
  return Object.fromEntries(
    JSON.parse(fs.readFileSync(sessionsPath, 'utf8')).map(([name, user]) => [
      name,
      { ...user, api: createApiClient(stack, user.token) },
    ]),
  );
}

export const test = e2eTest.extend({
  /** The signed-in users of dev/demo/accounts.json, by key. */
  demo: [
    async ({ stack }, provide) => provide(await signInDemoAccounts(stack)),
    { scope: 'worker' },
  ],
  organizer: [({ demo }, provide) => provide(demo.organizer), { scope: 'worker' }],

  openApp: async ({ openApp }, provide) => {
    const pages = [];
    await provide(async (user, appPath, { beforeLoad } = {}) => {
      async function preparePage(page) {
        pages.push(page);
        await emulateTextScale(page);
        await beforeLoad?.(page);
      }
      return openApp(user, appPath, { beforeLoad: preparePage });
    });
    await Promise.all(pages.filter((page) => !page.isClosed()).map(restoreApi));
  },

  /**
   * Captures a screen as NAME, NAME-offline, NAME-long (long names and large numbers), NAME-loading,
   * NAME-error and, given `empty`, NAME-empty.
   * `api` is the path of the screen's main request, or a regular expression for it. `empty` is true
   * for an empty list, or the reply's body. `navigate(page)` reaches a screen that has no path.
   */
  captureStates: ({ openApp }, provide) =>
    provide(async (name, { user, path: appPath, api, empty, navigate }) => {
      async function openScreen(beforeLoad) {
        const page = await openApp(user, appPath, { beforeLoad });
        await navigate?.(page);
        return page;
      }

      async function captureState(state, beforeLoad) {
        if (!STATES.includes(state)) return;
        const page = await openScreen(beforeLoad);
        await capture(page, `${name}-${state}`, { isLoading: state === 'loading' });
        await restoreApi(page);
        await page.close();
      }

      const page = await openScreen();
      await capture(page, name);
      if (STATES.includes('offline')) await captureOffline(page, `${name}-offline`);
      await page.close();

      await captureState('long', stubLongValues);
      await captureState('loading', (newPage) => stallApi(newPage, api));
      await captureState('error', (newPage) => failApi(newPage, api));
      if (empty) {
        await captureState('empty', (newPage) =>
          stubApi(newPage, api, empty === true ? undefined : empty),
        );
      }
    }),
});
