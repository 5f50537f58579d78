import { inject, Service } from '@angular/core';
import { DeviceStorage } from '../device/storage.ts';

export function newWriteKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/** A write keeps its idempotency key until the server has answered it, also across a reload. */
@Service()
export class WriteKeys {
  readonly #storage = inject(DeviceStorage);

  keyFor(path: string): string {
    const key = this.#storage.get<string>(`form:unanswered:${path}`) ?? newWriteKey();
    void this.#storage.set(`form:unanswered:${path}`, key);
    return key;
  }

  answered(path: string): void {
    void this.#storage.remove(`form:unanswered:${path}`);
  }
}
