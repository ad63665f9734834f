import { api, createNotFoundError, MEDIA_VARIANTS } from "@moonthread/core";
import type { FastifyInstance } from "fastify";

import { runAfterSocketReads } from "../concurrency/deferredLoop";
import type { ServerContext } from "../context";
import type { Feature } from "../FeatureRegistry";
import { mountRoute } from "../http/routes";
import { DELETE_BLOBS_JOB, deleteUnreferencedBlobs, sweepOrphanedBlobs } from "./blobCleanup";
import { completeUpload } from "./completion";
import { createMediaContent } from "./content";
import { convertVideo, CONVERT_VIDEO_JOB } from "./conversion";
import { copyMedia } from "./copying";
import { DownloadBatcher } from "./DownloadBatcher";
import { purgeExpiredUploads, releaseAbandonedUploads } from "./expiredUploads";
import { createMediaLink, getMediaRef } from "./links";
import { receiveFile, receivePart, receivePoster } from "./receiving";
import { sendContent } from "./sendContent";
import { verifyUrlToken } from "./signedUrls";
import { StorageError } from "./storage/StorageError";
import { cancelUpload, createUpload, getUpload } from "./uploads";

function mountBinaryRoutes(context: ServerContext, scope: FastifyInstance): void {
  // These handlers stream the body themselves, whatever its declared type.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser("*", (_request, _body, done) => done(null));

  mountRoute(context, scope, api.uploadFile, ({ params, request }) => receiveFile(context, params, request.raw));
  mountRoute(context, scope, api.uploadPoster, ({ params, request }) => receivePoster(context, params, request.raw));
  mountRoute(context, scope, api.uploadPart, ({ params, request }) =>
    receivePart(context, params, Number(params.index), request.raw),
  );
}

export const registerMedia: Feature = async (registry, context) => {
  registry.app.addHook("onError", async (_request, _reply, error) => {
    if (error instanceof StorageError) context.logger.error({ err: error }, `media store: ${error.reason}`);
  });

  registry.addRoute(api.createUpload, ({ session, body }) => createUpload(context, session, body));
  registry.addRoute(api.getUpload, ({ session, params }) => getUpload(context, session, params.objectKey));
  registry.addRoute(api.completeUpload, ({ session, params }) => completeUpload(context, session, params.objectKey));
  registry.addRoute(api.cancelUpload, ({ session, params }) => cancelUpload(context, session, params.objectKey));
  await registry.app.register(async (scope) => mountBinaryRoutes(context, scope));

  registry.addRoute(api.getMedia, ({ session, params }) => getMediaRef(context, session, params.objectKey));
  registry.addRoute(api.getMediaLink, ({ session, params, query }) =>
    createMediaLink(context, session, params.objectKey, query.variant),
  );
  registry.addRoute(api.copyMedia, ({ session, params, body }) =>
    copyMedia(context, session, params.objectKey, body.clientId),
  );

  const downloadBatcher = new DownloadBatcher(context);
  registry.addRoute(api.downloadMedia, async ({ params: { objectKey, token, fileName }, reply }) => {
    // A grid's requests then pass each stage together, and share the first access query.
    await new Promise<void>(runAfterSocketReads);
    const session = verifyUrlToken(context, "download", objectKey, token);
    const variant = MEDIA_VARIANTS.find((name) => fileName.startsWith(`${name}.`));
    if (!variant) throw createNotFoundError();
    const source = await downloadBatcher.findSource(session, variant, objectKey);
    await sendContent(reply, createMediaContent(context.media, source, session.userId, variant));
  });

  registry.addJob(CONVERT_VIDEO_JOB, (payload) => convertVideo(context, payload));
  registry.addJob(DELETE_BLOBS_JOB, ({ blobIds }) => deleteUnreferencedBlobs(context, blobIds));
  registry.addRecurringJob("release_abandoned_uploads", "20 * * * *", () => releaseAbandonedUploads(context));
  registry.addRecurringJob("purge_expired_uploads", "35 3 * * *", () => purgeExpiredUploads(context));
  registry.addRecurringJob("sweep_orphaned_blobs", "40 3 * * *", () => sweepOrphanedBlobs(context));
};
