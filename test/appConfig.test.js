import buildAppConfig from '../app.config';
import { expo } from '../app.json';

const ADDRESSES = { API_URL: 'https://api.example/', SOCKET_URL: 'wss://api.example/ws' };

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
