import fastifyStatic from '@fastify/static';
import type { Feature } from '../feature';

/** The export puts a hash of the content in these names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The app's web build, at `/`. */
export const webApp = (root: string): Feature => ({
  async routes(app) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      dotfiles: 'ignore',
      cacheControl: false,
      decorateReply: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        // A sandboxed frame can still navigate itself. The map page comes by srcdoc, so this pins it there.
        response.setHeader('content-security-policy', "frame-src 'none'");
        response.setHeader('referrer-policy', 'no-referrer');
        response.setHeader('vary', 'accept-encoding');
      },
    });
  },
});
