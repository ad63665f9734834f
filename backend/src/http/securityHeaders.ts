import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

export async function addSecurityHeaders(app: FastifyInstance, publicUrl: string): Promise<void> {
  // `blob:` and `data:` hold picked files, recordings and blurred previews.
  const ownSources = ["'self'", publicUrl, "blob:", "data:"];
  await app.register(helmet, {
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
  });
}
