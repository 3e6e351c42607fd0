import { createServer, type RequestListener, type Server } from 'node:http';

/** A request or a reply that makes no progress for this long is cut off. */
const STALL_MS = 15_000;
/** Longer than a poll, and than the two minutes for which a proxy may reuse a connection. */
const IDLE_MS = 125_000;
/** Each holds some memory, however little it sends. */
const MOST_CONNECTIONS = 1000;

export function httpServerFor(app: RequestListener): Server {
  const server = createServer({ keepAliveTimeout: IDLE_MS, headersTimeout: STALL_MS }, app).setTimeout(
    STALL_MS,
  );
  server.maxConnections = MOST_CONNECTIONS;
  return server;
}
