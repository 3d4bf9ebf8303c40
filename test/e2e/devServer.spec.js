import { once } from 'node:events';
import net from 'node:net';

import demoAccounts from '../../dev/demo/accounts.json';
import { findLanAddress, isPortOpen } from '../../dev/runner/network';
import { createApiClient } from '../stack/apiClient';
import { signIn } from '../stack/users';
import { connectSocket, expect, generateEmail, sendMessageAs, test } from './support';
import { filterLivePids, startDevServer } from './support/devServer';

// The first start migrates, loads the demo world and bundles the app.
const START_TIMEOUT_MS = 400_000;

async function runUntilExit(options) {
  const devServer = await startDevServer(options);
  const exitCode = await devServer.exited;
  await devServer.dispose();
  return { exitCode, output: devServer.getOutput() };
}

test.describe('npm run dev', () => {
  test.describe.configure({ mode: 'serial', timeout: START_TIMEOUT_MS });

  let devServer;
  let addresses;

  test.beforeAll(async () => {
    test.setTimeout(START_TIMEOUT_MS);
    devServer = await startDevServer();
    const { api, expo, mail, socket } = devServer.ports;
    const isReady = async () =>
      (await Promise.all([api, expo, socket].map(isPortOpen))).every(Boolean);
    await expect
      .poll(() => !devServer.isRunning() || isReady(), { timeout: START_TIMEOUT_MS })
      .toBe(true);
    expect(devServer.isRunning(), devServer.getOutput()).toBe(true);
    addresses = {
      apiUrl: `http://${findLanAddress()}:${api}`,
      socketUrl: `ws://${findLanAddress()}:${socket}/ws`,
      mailUrl: `http://127.0.0.1:${mail}`,
      appUrl: `http://localhost:${expo}`,
    };
  });

  test.afterAll(() => devServer.dispose());

  test('delivers a message between demo accounts over the LAN address', async () => {
    const recruiter = await signIn(addresses, demoAccounts.newRecruiter.email);
    const player = await signIn(addresses, demoAccounts.newPlayer.email);
    const conversation = await recruiter.api.post('/conversations', { member_id: player.id });
    const playerSocket = await connectSocket(addresses.socketUrl, player);
    const body = 'Do you have time for a tryout?';

    const acknowledged = await sendMessageAs(addresses, recruiter, conversation.id, body);

    const { message: received } = await playerSocket.waitForFrame('message.new');
    expect(received).toMatchObject({ id: acknowledged.id, body });
  });

  test('gives Expo Go a manifest with the LAN address', async () => {
    const reply = await fetch(addresses.appUrl, {
      headers: { 'Expo-Platform': 'ios', Accept: 'application/expo+json' },
    });

    const { extra } = await reply.json();
    expect(extra.expoClient.hostUri).toBe(`${findLanAddress()}:${devServer.ports.expo}`);
  });

  test('signs in from the panel, which then disappears', async ({ page }) => {
    await page.goto(addresses.appUrl);
    const panelButton = page.getByRole('button', { name: /^(Demo accounts|Code \d{6})/ });

    await panelButton.click();
    await page.getByRole('button', { name: demoAccounts.player.email }).click();

    await expect(page.getByRole('tab', { name: /Rankings/ })).toBeVisible();
    await expect(panelButton).toBeHidden();
  });

  test('shows the latest sign-in code in the panel', async ({ page }) => {
    const email = generateEmail();
    const firstPoll = page.waitForResponse('**/latest-code*', { timeout: START_TIMEOUT_MS });
    await page.goto(addresses.appUrl);
    await firstPoll;

    await createApiClient(addresses).post('/auth/code/request', { email });

    await expect(page.getByRole('button', { name: email })).toContainText(/Code \d{6}/);
  });

  test('leaves no process after Ctrl-C', async () => {
    const pids = devServer.listPids();

    devServer.pressControlC();

    await expect.poll(() => filterLivePids(pids), { timeout: 60_000 }).toEqual([]);
  });
});

test.describe('npm run dev explains in one line', () => {
  test('a taken port', async () => {
    const listener = net.createServer().listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const { port } = listener.address();

    const result = await runUntilExit({ env: { DEV_API_PORT: String(port) } });
    listener.close();

    expect(result).toEqual({
      exitCode: 1,
      output: `Port ${port}, for the API, is in use. Free it, or set DEV_API_PORT.\n`,
    });
  });

  test('a port that is not a number', async () => {
    expect(await runUntilExit({ env: { DEV_API_PORT: 'eighty' } })).toEqual({
      exitCode: 1,
      output: 'DEV_API_PORT must be a port number, got "eighty".\n',
    });
  });

  test('an unknown option', async () => {
    expect(await runUntilExit({ args: ['--restart'] })).toEqual({
      exitCode: 1,
      output:
        "Unknown option '--restart'. The options are --reset, --no-demo, --localhost, --replay.\n",
    });
  });
});
