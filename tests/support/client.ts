import { randomUUID } from 'node:crypto';

export const PASSWORD = 'violet-harbour-lantern';
export const ADMIN_TOKEN = 'admin-token-for-tests-only';

/** Calls the API over HTTP. Each call gives `{ status, headers, body }`; a file's body is a Buffer. */
export function createClient(url, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes) : bytes,
    };
  }
  return {
    url,
    token,
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (path, body, headers) => call('POST', path, body, headers),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path, body) => call('DELETE', path, body),
  };
}

/** The body of a call that a test only needs to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

/** A client for a new user who has finished Profile setup. */
export async function signUp(url, { email = `${randomUUID()}@example.com`, ...profile } = {}) {
  const { token } = await ok(createClient(url).post('/auth/signup', { email, password: PASSWORD }));
  const client = createClient(url, token);
  const account = await ok(
    client.patch('/users/me', { fullName: 'Test User', country: 'FR', ...profile }),
  );
  return { ...client, id: account.id, email: account.email, account };
}
