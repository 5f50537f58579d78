import { Service, signal } from '@angular/core';
import { Network } from '@capacitor/network';

/** A hint only: a server on the same machine or network answers while the system says offline. */
@Service()
export class DeviceNetwork {
  readonly #online = signal(true);
  readonly online = this.#online.asReadonly();

  constructor() {
    void Network.getStatus().then(({ connected }) => this.#online.set(connected));
    void Network.addListener('networkStatusChange', ({ connected }) => this.#online.set(connected));
  }
}
