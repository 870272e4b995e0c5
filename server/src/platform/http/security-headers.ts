import type { HelmetOptions } from 'helmet';
import type { Settings } from '../settings';

export function securityHeaders({ publicUrl, sentryOrigin }: Settings): HelmetOptions {
  const overTls = publicUrl.startsWith('https:');
  return {
    strictTransportSecurity: overTls && { includeSubDomains: false },
    // Browsers ignore these two over plain HTTP, and complain.
    crossOriginOpenerPolicy: overTls,
    originAgentCluster: overTls,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Photos need a token, so the app fetches them and shows them from memory.
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...(sentryOrigin ? [sentryOrigin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  };
}
