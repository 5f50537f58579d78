import type { Core } from '../core.ts';

export interface FileStore {}

export function openFileStore(_core: Core): FileStore {
  return {};
}
