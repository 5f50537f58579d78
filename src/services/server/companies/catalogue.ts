import type { Core } from '../core.ts';

export class Catalogue {
  constructor(_core: Core) {}

  size(): Promise<number> {
    return Promise.resolve(0);
  }
}
