const crypto = require('node:crypto');
const http = require('node:http');
const https = require('node:https');
const axios = require('axios');

/** Returns an address from the range that RFC 3849 reserves for documentation. */
function generateClientAddress() {
  return `2001:db8:${crypto.randomBytes(4).toString('hex').match(/.{4}/g).join(':')}::1`;
}

/**
 * Returns a client for one user. `get`, `post`, `put`, `patch` and `delete` resolve to the reply's
 * body and reject on a refusal. `request` resolves to `{ status, data, headers }` for any status.
 */
function createApiClient(stack, token) {
  const client = axios.create({
    baseURL: stack.apiUrl,
    headers: {
      // The test stands where the reverse proxy would, so each user has their own IP address limit.
      'X-Forwarded-For': generateClientAddress(),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    httpAgent: new http.Agent({ keepAlive: false }),
    httpsAgent: new https.Agent({ keepAlive: false, ca: stack.certificate }),
    paramsSerializer: { indexes: null },
    proxy: false,
    validateStatus: null,
  });
  const request = (method, url, data, config) => client.request({ method, url, data, ...config });

  async function requestBody(method, url, data, config) {
    const reply = await request(method, url, data, config);
    if (reply.status >= 400) {
      throw new Error(`${method} ${url} returned ${reply.status}: ${JSON.stringify(reply.data)}`);
    }
    return reply.data;
  }

  return {
    request,
    get: (url, params) => requestBody('GET', url, undefined, { params }),
    post: (url, data) => requestBody('POST', url, data),
    put: (url, data) => requestBody('PUT', url, data),
    patch: (url, data) => requestBody('PATCH', url, data),
    delete: (url, data) => requestBody('DELETE', url, data),
  };
}

module.exports = { createApiClient };
