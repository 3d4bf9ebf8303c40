import { test as base, expect } from '@playwright/test';

import { TOKEN_STORAGE_KEY } from '../../../dev/standins/tokenStorage';
import { runManageCommand } from '../../stack';
import { getSignInCode, listMail } from '../../stack/mail';
import * as users from '../../stack/users';
import { PHONES } from './browserOptions';
import { controlNetwork } from './network';

async function emulateSafeArea(page) {
  const session = await page.context().newCDPSession(page);
  const { insets } = PHONES[page.viewportSize().width];
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

function buildStorageState(stack, user) {
  const localStorage = user ? [{ name: TOKEN_STORAGE_KEY, value: user.token }] : [];
  return { cookies: [], origins: [{ origin: stack.appUrl, localStorage }] };
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  stack: [({}, provide) => provide(JSON.parse(process.env.FIRSTPICK_STACK)), { scope: 'worker' }],

  organizer: [
    async ({ stack }, provide) => provide(await users.createOrganizer(stack)),
    { scope: 'worker' },
  ],
  signIn: ({ stack }, provide) => provide((email) => users.signIn(stack, email)),
  createPlayer: ({ stack }, provide) => provide((fields) => users.createPlayer(stack, fields)),
  createPendingRecruiter: ({ stack }, provide) =>
    provide((fields) => users.createPendingRecruiter(stack, fields)),
  createVerifiedRecruiter: ({ stack, organizer }, provide) =>
    provide((fields) => users.createVerifiedRecruiter(stack, organizer, fields)),

  listMail: ({ stack }, provide) => provide((email) => listMail(stack, email)),
  getSignInCode: ({ stack }, provide) => provide((email) => getSignInCode(stack, email)),
  runManageCommand: ({ stack }, provide) => provide((...args) => runManageCommand(stack, ...args)),

  /**
   * `openApp(user, path, { beforeLoad })` opens the app as on a new phone, signed out when `user` is
   * null. `beforeLoad(page)` runs before navigation. An uncaught error in the page fails the test.
   */
  openApp: async ({ browser, stack }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (user, path = '/', { beforeLoad } = {}) => {
      const context = await browser.newContext({
        baseURL: stack.appUrl,
        storageState: buildStorageState(stack, user),
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      await context.addInitScript(
        (addresses) => Object.assign(globalThis, { FIRSTPICK_ADDRESSES: addresses }),
        { apiUrl: stack.apiUrl, socketUrl: stack.socketUrl, appleUrl: stack.mailUrl },
      );
      await controlNetwork(context, stack);
      const page = await context.newPage();
      await emulateSafeArea(page);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
