const { randomUUID } = require('node:crypto');

/** The five calls over plain `fetch`, written apart from the app's own client. */
function apiCalls(url) {
  async function call(method, path, body, headers) {
    const reply = await fetch(url + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const text = await reply.text();
    return { status: reply.status, headers: reply.headers, body: text && JSON.parse(text) };
  }

  return {
    call,
    share: (home, key = randomUUID()) => call('POST', '/households', home, { 'X-Owner-Key': key }),
    join: (code) => call('POST', '/households/join', { code }),
    changes: (code, since) => call('GET', `/households/${code}/changes?since=${since}`),
    push: (code, records, query = '') =>
      call('PUT', `/households/${code}/records${query}`, { rooms: [], chores: [], ...records }),
    revoke: (code, key) => call('DELETE', `/households/${code}`, undefined, key && { 'X-Owner-Key': key }),
  };
}

module.exports = { apiCalls };
