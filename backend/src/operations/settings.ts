import { isIP } from "node:net";

import { readChoice, readList, readOptional, type Environment } from "../settings/readers";

export interface OperationsSettings {
  logLevel: string;
  /** Metrics are served only when this is set, and only to requests that bear it. */
  metricsToken: string | undefined;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
}

function isAddressRange(value: string): boolean {
  const [, address = "", prefixLength = "1"] = /^([^/]+)(?:\/(\d+))?$/.exec(value) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(prefixLength) >= 1 && Number(prefixLength) <= (version === 4 ? 32 : 128);
}

export function readOperationsSettings(environment: Environment): OperationsSettings {
  return {
    logLevel: readChoice(environment, "LOG_LEVEL", ["info", "debug", "warn", "error"]),
    metricsToken: readOptional(environment, "METRICS_TOKEN"),
    trustedProxies: readList(environment, "TRUSTED_PROXIES", "IP addresses or CIDR ranges", isAddressRange),
  };
}
