import { Service } from '@angular/core';
import { App } from '@capacitor/app';
import { Subject } from 'rxjs';

@Service()
export class AppState {
  /** Fires when the app comes back to the front. */
  readonly resumed = new Subject<void>();

  constructor() {
    void App.addListener('resume', () => this.resumed.next());
  }
}
