const ABNORMAL_CLOSURE = { code: 1006 };

const networks = new WeakMap();

/** Relays the context's WebSockets, because Chromium's offline mode leaves open ones open. */
export async function controlNetwork(context, stack) {
  const network = { stack, isOffline: false, connections: [] };
  networks.set(context, network);
  await context.routeWebSocket(stack.socketUrl, (socket) => {
    if (network.isOffline) return socket.close(ABNORMAL_CLOSURE);
    network.connections.push({ socket, server: socket.connectToServer() });
  });
}

/** Closes the page's WebSockets and leaves it online. */
async function dropSockets(page) {
  for (const { socket, server } of networks.get(page.context()).connections.splice(0)) {
    await socket.close(ABNORMAL_CLOSURE);
    // The relay's side is a browser WebSocket, which may not send the code 1006.
    await server.close({ code: 1000 });
  }
}

/** Cuts off the API and WebSockets. `page.reload()` then is a cold start without a network. */
export async function goOffline(page) {
  const context = page.context();
  const network = networks.get(context);
  network.isOffline = true;
  // On a phone the app's own files are installed, so they stay available.
  await context.route(`${network.stack.appUrl}/**`, async (route) => {
    const reply = await fetch(route.request().url());
    await route.fulfill({
      contentType: reply.headers.get('content-type'),
      body: Buffer.from(await reply.arrayBuffer()),
    });
  });
  // Chromium treats a page served this way as public, and it needs permission to call loopback.
  await context.grantPermissions(['local-network-access']);
  await context.setOffline(true);
  await dropSockets(page);
}

export async function goOnline(page) {
  networks.get(page.context()).isOffline = false;
  await page.context().setOffline(false);
}

/** `path` is an API path without its query, or a regular expression for one. */
function routeApi(page, path, handler) {
  const { apiUrl } = networks.get(page.context()).stack;
  const matchesPath = (pathname) =>
    path instanceof RegExp ? path.test(pathname) : path === pathname;
  return page.route((url) => url.origin === apiUrl && matchesPath(url.pathname), handler);
}

/** Requests for `path` get no reply. */
export function stallApi(page, path) {
  return routeApi(page, path, () => {});
}

/** Requests for `path` get `json`, which is an empty list by default. */
export function stubApi(page, path, json = { results: [], next: null }, status = 200) {
  return routeApi(page, path, (route) => route.fulfill({ json, status }));
}

/** Requests for `path` get a 500. */
export function failApi(page, path) {
  return routeApi(page, path, (route) => route.fulfill({ status: 500, body: 'Server Error' }));
}

/** Undoes `stallApi`, `stubApi` and `failApi`. */
export function restoreApi(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}
