import type { ErrorBody } from '../../../shared/contracts/error-body.contract.ts';
import type { ErrorCode } from '../../../shared/contracts/errors.ts';

/** A failed call, with a `message` fit for the user. The status is 0 where no answer came. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fields: Record<string, string>;
  readonly details: unknown;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, body: ErrorBody, retryAfterSeconds?: number) {
    super(body.message);
    this.status = status;
    this.code = body.code as ErrorCode;
    this.fields = body.fields ?? {};
    this.details = body.details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isApiError(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
