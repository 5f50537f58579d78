import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { ADMIN_TOKEN, createClient, ok, signUp } from './client.ts';
import { freePort } from './ports.ts';
import { isolatedSettings } from './server.ts';

export const BUILT_CLI = 'dist/server/cli.js';
export const BUILT = [process.execPath, BUILT_CLI];
/** As `npm start` runs it, with the launcher's settings for memory. */
export const LAUNCHED = [process.execPath, 'scripts/launch.js'];
const FROM_SOURCE = [process.execPath, 'src/cli.ts'];

/** Runs a command of the CLI, with no settings but these, and gives `{ code, stdout, stderr }`. */
export async function runCli(settings, ...words) {
  const env = { ...isolatedSettings(await freePort()), ...settings };
  const [node, cli] = FROM_SOURCE;
  return new Promise((resolve) => {
    execFile(node, [cli, ...words], { env }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** `serve` as a process of its own, with its jobs and the real clock. */
export async function spawnServer(settings, [command, ...words] = FROM_SOURCE, cwd = undefined) {
  const env = { ...isolatedSettings(await freePort()), ...settings };
  const child = spawn(command, [...words, 'serve'], { env, cwd });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  while (!output.includes('Data Rights runs at')) {
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${output}`);
    await setTimeout(20);
  }
  const url = `http://127.0.0.1:${env.PORT}`;
  return {
    url,
    pid: child.pid,
    output: () => output,
    admin: createClient(url, ADMIN_TOKEN),
    anonymous: createClient(url),
    signUp: (profile) => signUp(url, profile),
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export async function metricOf({ admin }, name) {
  return Number(new RegExp(`^${name} (.+)`, 'm').exec(await ok(admin.get('/admin/metrics')))[1]);
}
