import { isIP } from "node:net";

import { readList, readOptional, readRequired, type Environment } from "../settings/readers";
import { StartupError } from "../settings/StartupError";

const LOG_LEVELS = ["debug", "info", "warn", "error"];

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

function readLogLevel(environment: Environment): string {
  if (readOptional(environment, "LOG_LEVEL") === undefined) return "info";
  const isValid = (value: string): boolean => LOG_LEVELS.includes(value.toLowerCase());
  return readRequired(environment, "LOG_LEVEL", `one of ${LOG_LEVELS.join(", ")}`, isValid).toLowerCase();
}

export function readOperationsSettings(environment: Environment): OperationsSettings {
  const trustedProxies = readList(environment, "TRUSTED_PROXIES");
  if (!trustedProxies.every(isAddressRange)) {
    throw new StartupError("TRUSTED_PROXIES is invalid: set it to IP addresses or CIDR ranges, separated by commas.");
  }
  return {
    logLevel: readLogLevel(environment),
    metricsToken: readOptional(environment, "METRICS_TOKEN"),
    trustedProxies,
  };
}
