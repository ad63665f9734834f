import type { FastifyInstance } from "fastify";
import helmet from "helmet";

export function addSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
  // `blob:` and `data:` hold picked files, recordings and blurred previews.
  const ownSources = ["'self'", publicUrl, "blob:", "data:"];
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web inserts its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ownSources,
        mediaSrc: ownSources,
        connectSrc: [...ownSources, publicUrl.replace(/^http/, "ws")],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Any opener policy would cut the social sign-in pop-up off from the page that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: "same-site" },
    strictTransportSecurity: publicUrl.startsWith("https:") && { includeSubDomains: false },
    // Only Internet Explorer and Flash read these, and every thumbnail would carry them.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  app.addHook("onRequest", (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
