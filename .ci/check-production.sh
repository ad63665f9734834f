#!/usr/bin/env bash
# Installs the build with production dependencies only in the directory $1, as docs/operating.md describes, and uses it.
set -euo pipefail
mkdir -p "$1"
cp -r --parents package.json package-lock.json {core,backend}/package.json {backend,frontend}/dist migrations "$1"
(cd "$1" && npm ci --omit=dev --workspace backend)
node --import tsx .ci/smokeTest.ts "$1"
