# Source this file with a scratch directory as its argument. It starts SeaweedFS on loopback, exports TEST_S3_ENDPOINT
# for the storage tests, and sets seaweedfs_pid for the caller to kill.
seaweedfs_directory="$1/seaweedfs"
mkdir -p "$seaweedfs_directory/data"

weed_command=$(command -v weed) || {
  micromamba create --quiet --yes --prefix "$seaweedfs_directory/environment" --channel conda-forge seaweedfs
  weed_command="$seaweedfs_directory/environment/bin/weed"
}

# With an identity, SeaweedFS checks request signatures. backend/test/support/s3.ts has the same credentials.
cat >"$seaweedfs_directory/s3.json" <<'JSON'
{
  "identities": [
    { "name": "test", "credentials": [{ "accessKey": "test", "secretKey": "test-secret" }], "actions": ["Admin"] }
  ]
}
JSON

# Each service also listens for gRPC on its port plus 10000.
"$weed_command" server -dir="$seaweedfs_directory/data" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
  -master.port=19333 -master.volumeSizeLimitMB=256 -volume.port=19334 -volume.max=200 -filer.port=19335 \
  -s3 -s3.port=19336 -s3.port.iceberg=0 -s3.config="$seaweedfs_directory/s3.json" >"$seaweedfs_directory/log" 2>&1 &
seaweedfs_pid=$!

export TEST_S3_ENDPOINT=http://127.0.0.1:19336
curl --silent --fail --noproxy 127.0.0.1 --output /dev/null --retry 90 --retry-delay 1 --retry-all-errors \
  "$TEST_S3_ENDPOINT/status" || {
  tail "$seaweedfs_directory/log"
  return 1
}
