import { resolve } from "node:path";

import { MEBIBYTE } from "@moonthread/core";

import { readMasterKey, readNumber, readOptional, readRequired, readUrl, type Environment } from "../settings/readers";

export interface S3Settings {
  type: "s3";
  /** The bucket's URL. */
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface MediaSettings {
  store: S3Settings | { type: "local"; directory: string };
  /** Base64. Set while `MASTER_KEY` is being rotated, so that files under either key can be read. */
  previousMasterKey: string | undefined;
  thumbnailCacheBytes: number;
}

/** Some stores show the bucket's own URL as the endpoint. A second `bucket` in the path would hide every stored file. */
function buildBucketUrl(serverUrl: string, bucket: string): string {
  const { href, pathname } = new URL(serverUrl);
  if (pathname.endsWith(`/${bucket}`)) return href;
  return new URL(bucket, href.endsWith("/") ? href : `${href}/`).href;
}

function readS3Settings(environment: Environment): S3Settings {
  const serverUrl = readUrl(environment, "S3_ENDPOINT", ["http:", "https:"], "https://s3.example");
  const bucket = readRequired(environment, "S3_BUCKET", "the name of an existing bucket");
  return {
    type: "s3",
    endpoint: buildBucketUrl(serverUrl, bucket),
    region: readOptional(environment, "S3_REGION") ?? "us-east-1",
    accessKeyId: readRequired(environment, "S3_ACCESS_KEY_ID", "the store's access key id"),
    secretAccessKey: readRequired(environment, "S3_SECRET_ACCESS_KEY", "the store's secret access key"),
  };
}

function readMediaDirectory(environment: Environment): string {
  if (!readOptional(environment, "MEDIA_DIR")) return resolve("data/media");
  // Only a shell expands these; here they would name a directory that no backup covers.
  return resolve(readRequired(environment, "MEDIA_DIR", "a path without ~ or $", (path) => !/^~|\$[\w{]/.test(path)));
}

export function readMediaSettings(environment: Environment): MediaSettings {
  // A bucket without its endpoint must be refused, or the files would go to the local disk.
  const usesS3 = readOptional(environment, "S3_ENDPOINT") ?? readOptional(environment, "S3_BUCKET");
  return {
    store: usesS3 ? readS3Settings(environment) : { type: "local", directory: readMediaDirectory(environment) },
    previousMasterKey:
      readOptional(environment, "PREVIOUS_MASTER_KEY") && readMasterKey(environment, "PREVIOUS_MASTER_KEY"),
    thumbnailCacheBytes: readNumber(environment, "THUMBNAIL_CACHE_BYTES", {
      defaultValue: 32 * MEBIBYTE,
      expected: "a whole number of bytes",
      isValid: (value) => Number.isInteger(value) && value >= 0,
    }),
  };
}
