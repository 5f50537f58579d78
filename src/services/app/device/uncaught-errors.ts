import { Service, type ErrorHandler } from '@angular/core';
import { ReplaySubject } from 'rxjs';

const KEPT_FROM_START_UP = 5;

@Service()
export class UncaughtErrors implements ErrorHandler {
  readonly errors = new ReplaySubject<unknown>(KEPT_FROM_START_UP);

  handleError(error: unknown): void {
    console.error(error);
    this.errors.next(error);
  }
}
