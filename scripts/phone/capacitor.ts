import { run } from '../run.ts';

/** Capacitor sends no telemetry where `CI` is set. Syncing needs no SDK and runs no Gradle. */
export function syncProjects(cwd?: string): Promise<void> {
  return run('cap', ['sync'], {
    env: { CI: 'true' },
    ...(cwd && { cwd, stdio: ['ignore', 'ignore', 2] }),
  });
}
