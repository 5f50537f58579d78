import { afterAll, beforeAll } from 'vitest';
import { startServer } from './server.ts';

/** One server for the tests of a file or a `describe`. `env` may be a function that gives it. */
export function useServer(env) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer(typeof env === 'function' ? await env() : env));
  });
  afterAll(() => server.stop());
  return server;
}
