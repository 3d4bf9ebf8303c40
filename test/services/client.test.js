import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { apiClient, setUnauthorizedHandler } from '../../services/api/client';
import { ApiError, createResponseError, getErrorMessage } from '../../services/api/errors';
import { fetchGames } from '../../services/api/games';
import { useSessionStore } from '../../stores/session';
import { fakeApi } from '../fake-api';
import { buildGame } from '../fake-api/handlers/games';
import { Refusal } from '../fake-api/replies';

const UNAUTHENTICATED = { status: 401, code: 'unauthenticated', message: 'Sign in to continue.' };

describe('requests', () => {
  it('sends the session token as a bearer header', async () => {
    useSessionStore.setState({ token: 'abc' });

    const { config } = await apiClient.get('/games');

    expect(config.headers.Authorization).toBe('Bearer abc');
  });

  it('sends no Authorization header without a session', async () => {
    const { config } = await apiClient.get('/games');

    expect(config.headers.toJSON()).not.toHaveProperty('Authorization');
  });

  it('times out after 15 seconds', async () => {
    const { config } = await apiClient.get('/games');

    expect(config.timeout).toBe(15_000);
  });

  it('repeats the name of an array parameter and omits a null one', () => {
    const url = apiClient.getUri({ url: '/players', params: { year: [2027, 2028], state: null } });

    expect(url).toBe('/players?year=2027&year=2028');
  });

  it('follows every page of the games', async () => {
    fakeApi.state.games = Array.from({ length: 101 }, () => buildGame());

    expect(await fetchGames()).toEqual(fakeApi.state.games);
  });
});

describe('errors', () => {
  it('carries the code, message, fields and status of a refusal', async () => {
    const refusal = { status: 409, code: 'taken', message: 'Taken.', fields: { name: 'Taken.' } };
    fakeApi.refuse('GET /games', refusal);

    const error = await apiClient.get('/games').catch((reason) => reason);

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject(refusal);
  });

  it('reports a network failure as offline and rechecks the connection', async () => {
    fakeApi.setOffline(true);

    await expect(apiClient.get('/games')).rejects.toThrow("You're offline");
    expect(NetInfo.refresh).toHaveBeenCalled();
  });

  it('fails without a request while known to be offline', async () => {
    onlineManager.setOnline(false);

    await expect(apiClient.get('/games')).rejects.toMatchObject({ code: 'offline' });
    expect(fakeApi.getRequests('GET /games')).toHaveLength(0);
  });

  it('tells a timeout from being offline', async () => {
    fakeApi.timeOut('GET /games');

    await expect(apiClient.get('/games')).rejects.toThrow('That took too long');
  });

  it("does not show a proxy's error page to the user", () => {
    const error = createResponseError(502, '<h1>Bad Gateway</h1>');

    expect(error.message).toBe('Something went wrong on our side. Please try again.');
  });

  it('does not show a programming error to the user', () => {
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Please try again.',
    );
  });
});

describe('unauthorized handler', () => {
  const handleUnauthorized = jest.fn();

  beforeEach(() => setUnauthorizedHandler(handleUnauthorized));

  it('runs on a 401 for the current token', async () => {
    useSessionStore.setState({ token: 'current' });
    fakeApi.refuse('GET /games', UNAUTHENTICATED);

    await expect(apiClient.get('/games')).rejects.toThrow();

    expect(handleUnauthorized).toHaveBeenCalledWith(expect.objectContaining(UNAUTHENTICATED));
  });

  it('does not run on a 401 for a token that was replaced meanwhile', async () => {
    useSessionStore.setState({ token: 'old' });
    fakeApi.override('GET /games', () => {
      useSessionStore.setState({ token: 'new' });
      throw new Refusal(UNAUTHENTICATED);
    });

    await expect(apiClient.get('/games')).rejects.toThrow();

    expect(handleUnauthorized).not.toHaveBeenCalled();
  });

  it.each([403, 429, 500, 503])('does not run on a %i', async (status) => {
    useSessionStore.setState({ token: 'current' });
    fakeApi.refuse('GET /games', { status, message: 'No.' });

    await expect(apiClient.get('/games')).rejects.toThrow();

    expect(handleUnauthorized).not.toHaveBeenCalled();
  });
});
