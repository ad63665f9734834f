import { randomUUID } from "node:crypto";

import { S3mini } from "s3mini";

/** An S3-protocol store, such as the one that `.ci/start-seaweedfs.sh` starts. Its tests are skipped when it is unset. */
export const s3Endpoint = process.env.TEST_S3_ENDPOINT;

/** Returns the server settings for a new bucket. */
export async function createTestBucket() {
  const bucket = `moonthread-${randomUUID()}`;
  const credentials = { accessKeyId: "test", secretAccessKey: "test-secret" };
  await new S3mini({ ...credentials, endpoint: `${s3Endpoint}/${bucket}`, region: "us-east-1" }).createBucket();
  return {
    S3_ENDPOINT: s3Endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
}
