import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:https';

/** HTTPS on loopback in front of a server, with a certificate of its own. Set `target` to change the server, and `requestsLeft` to have the connection die, or with `hangs` go silent, after so many. */
export async function startTlsProxy(target) {
  const options = 'req -x509 -newkey rsa:2048 -nodes -keyout - -days 1 -subj /CN=chores.test'.split(' ');
  const pem = execFileSync('openssl', options, { stdio: ['ignore', 'pipe', 'ignore'] });
  const proxy = { target, requestsLeft: Infinity, hangs: false };
  const server = createServer({ key: pem, cert: pem }, (incoming, reply) => {
    if (proxy.requestsLeft-- <= 0) return proxy.hangs || incoming.socket.destroy();
    const headers = { ...incoming.headers, 'X-Forwarded-For': incoming.socket.remoteAddress };
    const upstream = request(proxy.target + incoming.url, { method: incoming.method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    incoming.pipe(upstream.on('error', () => reply.writeHead(502).end('Bad gateway')));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(proxy, {
    url: `https://chores.test:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}
