// The in-memory API, installed as the axios adapter. Every module in ./handlers is loaded: it exports
// `handlers`, keyed by route, and may export `createState()`, whose keys are merged into the state.
import { AxiosError } from 'axios';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { setConnected } from '../setup/mocks/netInfo';
import { assertValidQuery, assertValidReply, getSuccessStatus } from './contract';
import { Refusal } from './replies';

const HANDLERS_DIRECTORY = join(__dirname, 'handlers');
const areas = readdirSync(HANDLERS_DIRECTORY).map((fileName) =>
  require(join(HANDLERS_DIRECTORY, fileName)),
);
const defaultHandlers = Object.assign({}, ...areas.map((area) => area.handlers));

const SERVER_ERROR = { status: 500, code: 'server_error', message: 'Something went wrong.' };

let overrides;
let requests;
let violations;
let isOffline;

class Timeout extends Error {}

/** Returns the path parameters when `requestLine` ('GET /players/1') matches `route`. */
function matchRoute(route, requestLine) {
  const pattern = route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(requestLine);
  return match && { ...match.groups };
}

function findRoute(requestLine) {
  const routes = [...Object.keys(overrides), ...Object.keys(defaultHandlers)];
  const route = routes.includes(requestLine)
    ? requestLine
    : routes.find((candidate) => matchRoute(candidate, requestLine));
  if (!route) throw new Error(`The fake API has no handler for ${requestLine}`);
  return route;
}

function parseRequest(config) {
  const requestLine = `${config.method.toUpperCase()} ${config.url}`;
  const route = findRoute(requestLine);
  const queryEntries = Object.entries(config.params ?? {});
  return {
    route,
    params: matchRoute(route, requestLine),
    query: Object.fromEntries(
      queryEntries.filter(([, value]) => value !== null && value !== undefined),
    ),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.replace('Bearer ', ''),
  };
}

async function runHandler(request) {
  const handler = overrides[request.route] ?? defaultHandlers[request.route];
  try {
    const body = await handler({ ...request, state: fakeApi.state, user: fakeApi.state.user });
    return { status: getSuccessStatus(request.route), body };
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

async function createResponse(config) {
  try {
    const request = parseRequest(config);
    requests.push(request);
    assertValidQuery(request.route, request.query);
    const { status, body } = await runHandler(request);
    const data = body === undefined ? undefined : JSON.parse(JSON.stringify(body));
    assertValidReply(request.route, status, data);
    return { status, data, headers: {}, config };
  } catch (error) {
    if (error instanceof Timeout) throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
    // The app would swallow this error into an error state, so it is also raised after the test.
    violations.push(error);
    console.error(error);
    throw error;
  }
}

export const fakeApi = {
  /** The server's data. Tests arrange and inspect it directly. */
  state: {},

  async adapter(config) {
    if (isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = await createResponse(config);
    if (response.status < 400) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  },

  /** Replaces the handler of `route` until the test ends. Returns a function that restores it. */
  override(route, handler) {
    overrides[route] = handler;
    return () => delete overrides[route];
  },

  /** Answers `route` with `{ status, code, message, fields }`, by default a 500. */
  refuse(route, refusal = SERVER_ERROR) {
    return fakeApi.override(route, () => {
      throw new Refusal(refusal);
    });
  },

  timeOut(route) {
    return fakeApi.override(route, () => {
      throw new Timeout();
    });
  },

  /** Delays the replies of `route` until the returned function is called. */
  hold(route) {
    let release;
    const released = new Promise((resolve) => {
      release = resolve;
    });
    fakeApi.override(route, (request) => released.then(() => defaultHandlers[route](request)));
    return release;
  },

  /** Also notifies NetInfo's listeners. With the app rendered, use `setOffline` of test/support. */
  setOffline(nextIsOffline) {
    isOffline = nextIsOffline;
    setConnected(!isOffline);
  },

  /** The `{ params, query, body, token }` of each request to `route`, oldest first. */
  getRequests(route) {
    return requests.filter((request) => request.route === route);
  },

  reset() {
    overrides = {};
    requests = [];
    violations = [];
    fakeApi.setOffline(false);
    fakeApi.state = Object.assign({}, ...areas.map((area) => area.createState?.()));
  },

  assertContractKept() {
    const [violation] = violations.splice(0);
    if (violation) throw violation;
  },
};
