import type { RecordExceptionOptions } from '@capacitor-firebase/crashlytics';
import { ApiError } from '../../api/api-error.ts';

const KINDS = [TypeError, RangeError, ReferenceError, SyntaxError, URIError, DOMException, Error];
const FRAME = /\/((?:main|chunk)-[\w-]{8}\.js):(\d+):(\d+)/g;

/** A message may quote what the user typed, so a report holds a fixed code and positions only. */
export function crashReport(error: unknown): RecordExceptionOptions {
  const kind = error instanceof ApiError ? `ApiError ${error.status}` : undefined;
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  return {
    message: kind ?? KINDS.find((type) => error instanceof type)?.name ?? 'Unknown',
    stacktrace: [...stack.matchAll(FRAME)].map(([, fileName, line, column]) => ({
      fileName,
      lineNumber: Number(line),
      functionName: `column ${Number(column)}`,
    })),
  };
}
