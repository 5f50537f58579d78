import { ORIGINS } from './web-view.ts';

/** Headers that need no leave, or that the browser sets itself. */
const UNLISTED = /^(accept|accept-language|origin|referer|user-agent|sec-.*)$/;

/**
 * Playwright answers preflights itself once it routes requests. This notes the app's calls, and
 * gives a function that asks the server about each, from the platform's real origin.
 */
export function watchPreflights(page, platform, apiUrl) {
  const calls = new Map();
  page.on('request', (request) => {
    if (!request.url().startsWith(`${apiUrl}/api/`)) return;
    const headers = Object.keys(request.headers()).filter((name) => !UNLISTED.test(name));
    calls.set([request.method(), ...headers].join(), request.url());
  });

  return async function refused() {
    const origin = ORIGINS[platform];
    const refusals = [];
    for (const [call, url] of calls) {
      const needs = [origin, ...call.split(',')];
      const { headers } = await fetch(url, {
        method: 'OPTIONS',
        headers: { origin, 'access-control-request-method': needs[1] },
      });
      const allowed = ['origin', 'methods', 'headers'].flatMap((name) =>
        headers.get(`access-control-allow-${name}`)?.split(/, */),
      );
      refusals.push(...needs.filter((need) => !allowed.includes(need)));
    }
    return refusals;
  };
}
