declare const API_ORIGIN: string | undefined;

/** Set when the phone app is built. The web app calls the origin that served it. */
export const apiOrigin = typeof API_ORIGIN === 'string' ? API_ORIGIN : '';
