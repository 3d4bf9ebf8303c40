import { existsSync, readFileSync } from 'node:fs';

import buildAppConfig from '../app.config';
import { expo } from '../app.json';
import { packages } from '../package-lock.json';

const ADDRESSES = { API_URL: 'https://api.example/', SOCKET_URL: 'wss://api.example/ws' };
// Apple lets only an SDK declare this reason, in its own manifest.
const SDK_ONLY_REASON = '0A2A.1';

function buildReleaseConfig(variables) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', ...variables });
  return buildAppConfig({ config: expo });
}

afterEach(() => jest.restoreAllMocks());

it('gives a release build the addresses of its environment', () => {
  expect(buildReleaseConfig(ADDRESSES).extra).toMatchObject({
    apiUrl: 'https://api.example',
    socketUrl: 'wss://api.example/ws',
  });
});

it.each([
  ['API_URL', undefined],
  ['API_URL', 'http://api.example'],
  ['SOCKET_URL', undefined],
])('fails a release build whose %s is %s', (name, value) => {
  expect(() => buildReleaseConfig({ ...ADDRESSES, [name]: value })).toThrow(`needs ${name}`);
});

it("declares each API category and reason of the installed modules' privacy manifests", () => {
  const moduleValues = Object.keys(packages)
    .map((directory) => `${__dirname}/../${directory}/ios/PrivacyInfo.xcprivacy`)
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<string>(.+?)<\/string>/g)])
    .map(([, value]) => value)
    .filter((value) => value !== SDK_ONLY_REASON);

  const { NSPrivacyAccessedAPITypes } = buildReleaseConfig(ADDRESSES).ios.privacyManifests;

  expect(moduleValues).toContain('NSPrivacyAccessedAPICategoryUserDefaults');
  expect(NSPrivacyAccessedAPITypes.flatMap(Object.values).flat()).toEqual(
    expect.arrayContaining(moduleValues),
  );
});
