import type { Core } from '../core.ts';

export interface LeakProvider {}

export function createLeakProvider(_core: Core): LeakProvider {
  return {};
}
