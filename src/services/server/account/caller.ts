/** Who calls, before there is a user. */
export interface Caller {
  /** Their IPv4 address, or the /64 that one IPv6 subscriber holds. */
  network: string;
  userAgent: string | undefined;
  language: string;
}

/** In the order of testing: browsers and systems also name those that they descend from. */
const BROWSERS = {
  Edge: /Edg\w*\//,
  Firefox: /Firefox|FxiOS/,
  'Data Rights': /; wv\)/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Linux: /Linux/,
};

/** Enough to recognise a session in the list, and no fingerprint. */
export function deviceOf(userAgent = ''): string | null {
  const names = [BROWSERS, SYSTEMS].flatMap(
    (known) => Object.entries(known).find(([, pattern]) => pattern.test(userAgent))?.[0] ?? [],
  );
  return names.join(', ') || null;
}
