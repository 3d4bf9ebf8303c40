import { apiClient } from '../../services/api/client';
import { buildNewUser } from './handlers/session';
import { fakeApi } from './index';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

async function expectViolation(request, message) {
  await expect(request).rejects.toThrow(message);
  expect(fakeApi.assertContractKept).toThrow(message);
}

it('fails a request without a handler', async () => {
  await expectViolation(apiClient.get('/unknown'), 'no handler for GET /unknown');
});

it('fails a route that the server does not have', async () => {
  fakeApi.override('GET /unknown', () => ({}));

  await expectViolation(apiClient.get('/unknown'), 'is not in server/openapi.yaml');
});

it('fails a query parameter that the server does not read', async () => {
  await expectViolation(
    apiClient.get('/games', { params: { page: 2 } }),
    'no query parameter page',
  );
});

it.each([
  ['a missing field', { created_at: undefined }, 'created_at'],
  ['an undeclared field', { nickname: 'may' }, 'nickname'],
  ['an unknown enum value', { status: 'banned' }, 'body/status'],
  ['null in a field that is not nullable', { id: null }, 'body/id'],
])('fails a reply with %s', async (_description, overrides, expectedMessage) => {
  fakeApi.state.user = buildNewUser(overrides);

  await expectViolation(apiClient.get('/me'), expectedMessage);
});
