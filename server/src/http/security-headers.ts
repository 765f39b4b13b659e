import type { RequestHandler } from "express";
import helmet from "helmet";

const SELF = "'self'";
const NONE = "'none'";
/** A take and a share card exist only in the browser until they are uploaded. */
const OWN_MEDIA = [SELF, "blob:", "data:"];

/** Nothing here demands TLS of a server without it, as on a gym's own network. */
export function securityHeaders({ https }: { https: boolean }): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF],
        // React Native for Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        fontSrc: [SELF],
        manifestSrc: [SELF],
        imgSrc: OWN_MEDIA,
        mediaSrc: OWN_MEDIA,
        connectSrc: OWN_MEDIA,
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
      },
    },
    crossOriginResourcePolicy: { policy: "cross-origin" },
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
  });
}
