import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../test-support/server.js';

const PATIENCE_MS = 20_000;

/** Resolves to the first result of `attempt` that is truthy. */
export async function until(attempt, what) {
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await sleep(100)) {
    const result = await attempt().catch(() => null);
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

/** A real WebKit, over the few WebDriver calls that one run needs. Playwright drives only its own build. */
export async function startWebKit() {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });

  async function call(method, path, body) {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  await until(() => call('GET', '/status'), 'the driver');
  const { sessionId } = await call('POST', '/session', { capabilities: {} }).catch((error) => {
    driver.kill();
    throw error;
  });
  const post = (path, body = {}) => call('POST', `/session/${sessionId}${path}`, body);
  const run = (script, ...args) =>
    post('/execute/sync', { script: `return (${script})(...arguments)`, args });
  await post('/window/rect', { width: 420, height: 900 });

  /** The last control in sight whose name starts so. */
  const find = (name) =>
    until(
      () =>
        run(
          (start) =>
            [...document.querySelectorAll('button, input, textarea, [aria-checked]')].findLast(
              (control) =>
                control.offsetParent && (control.ariaLabel ?? control.textContent).startsWith(start),
            ),
          name,
        ),
      name,
    );
  const pathTo = async (name) => `/element/${Object.values(await find(name))[0]}`;

  return {
    run,
    find,
    open: (url) => post('/url', { url }),
    /** At a pace at which sheets have arrived, and no tap is taken for the second half of the last. */
    async press(...names) {
      for (const name of names)
        await find(name)
          .then(() => sleep(700))
          .then(async () => post(`${await pathTo(name)}/click`));
    },
    type: async (name, text) => post(`${await pathTo(name)}/value`, { text }),
    screenshot: () => call('GET', `/session/${sessionId}/screenshot`),
    stop: () => call('DELETE', `/session/${sessionId}`).finally(() => driver.kill()),
  };
}
