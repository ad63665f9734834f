import { networkInterfaces } from "node:os";

const firstPort = Number(process.env.PORT ?? 3000);

/** Consecutive ports from `PORT`. */
export const ports = {
  api: firstPort,
  app: firstPort + 1,
  toolsPage: firstPort + 2,
  smtp: firstPort + 3,
  oidc: firstPort + 4,
  assistant: firstPort + 5,
} as const;

export const appUrl = `http://localhost:${ports.app}`;
export const toolsPageUrl = `http://localhost:${ports.toolsPage}`;

export function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address;
}
