import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { crashReport } from './crash-report.ts';

const FRAMES = '\n    at save (https://localhost/chunk-AB12CD34.js:2:917)';
const POSITION = { fileName: 'chunk-AB12CD34.js', lineNumber: 2, functionName: 'column 917' };

test('a report is the same whatever the error says or calls itself', async () => {
  const text = fc.oneof(fc.string(), fc.constant('at x (https://localhost/main-MARKER00.js:1:1)'));
  await fc.assert(
    fc.property(text, fc.string(), (message, name) => {
      const error = Object.assign(new TypeError(`"${message}"`), { name });
      error.stack = `TypeError: ${error.message}${FRAMES}`;
      expect(crashReport(error)).toEqual({ message: 'TypeError', stacktrace: [POSITION] });
    }),
  );
});

test('reads Safari’s frames, and leaves out the page’s address', () => {
  const error = new Error('No such letter');
  error.stack =
    'save@capacitor://localhost/chunk-AB12CD34.js:2:917\n@capacitor://localhost/requests/new?q=Tinder:1:1';
  expect(crashReport(error)).toEqual({ message: 'Error', stacktrace: [POSITION] });
});

test('a thrown value that is no error says nothing of itself', () => {
  expect(crashReport({ message: 'ana@example.com' })).toEqual({
    message: 'Unknown',
    stacktrace: [],
  });
});
