import fastifyStatic from '@fastify/static';
import { Failure } from '../../../services/server/failure.ts';
import { packagePath } from '../../../services/server/paths.ts';
import type { Api } from './api.ts';

const HASHED_FILE = /(?:chunk|main|styles|worker)-[\w-]{8}\.(?:js|css)(?:\.br|\.gz)?$/;

/** Serves the built app, and its shell for every address that is one of its screens. */
export async function serveWebApp(http: Api): Promise<void> {
  await http.register(fastifyStatic, {
    root: packagePath('dist', 'app'),
    preCompressed: true,
    wildcard: false,
    globIgnore: ['**/*.br', '**/*.gz'],
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  http.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' && /^\/(?!api(?:\/|$))[^.?]*(?:\?|$)/.test(request.url);
    if (!isScreen) throw new Failure(404, 'not_found');
    return reply.sendFile('index.html');
  });
}
