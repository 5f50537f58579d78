import { resolve } from 'node:path';

/** A file of the real data set, or undefined where `REAL_DATA_DIR` is unset and the test skips. */
export function realData(name) {
  return process.env.REAL_DATA_DIR ? resolve(process.env.REAL_DATA_DIR, name) : undefined;
}
