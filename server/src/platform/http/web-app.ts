import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in these files' names. */
const NEVER_CHANGES = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

export async function webApp(app: FastifyInstance, { folder }: { folder: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });
  app.addHook('onSend', async (request, reply) => {
    const forever = reply.statusCode < 400 && NEVER_CHANGES.test(request.url);
    reply.header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
}
