import { spawn } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";

import { waitUntil } from "./waitUntil";

const MAX_OUTPUT_LENGTH = 200_000;
const STOP_TIMEOUT_MS = 20_000;

export interface ListeningProcess {
  pid: number;
  /** The end of its standard output and error. */
  getOutput(): string;
  /** Signals the process group and resolves to the exit code. A process that ignores SIGTERM is killed. */
  stop(signal?: "SIGTERM" | "SIGKILL"): Promise<number | null>;
}

export interface ProcessOptions {
  /** The loopback port that the process will listen on. */
  port: number;
  cwd?: string;
  environment?: Record<string, string | undefined>;
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, "127.0.0.1");
  const [result] = await Promise.allSettled([once(socket, "connect")]);
  socket.destroy();
  return result.status === "fulfilled";
}

/** Starts a server in its own process group and waits until it listens. */
export async function startListeningProcess(
  command: string,
  args: string[],
  options: ProcessOptions,
): Promise<ListeningProcess> {
  const env = { ...process.env, ...options.environment };
  const child = spawn(command, args, { cwd: options.cwd, env, stdio: ["ignore", "pipe", "pipe"], detached: true });
  await once(child, "spawn");
  const pid = Number(child.pid);
  const closed = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => (output = (output + chunk).slice(-MAX_OUTPUT_LENGTH)));
  }
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const signalGroup = (signal: string) => isRunning() && process.kill(-pid, signal);

  async function stop(signal = "SIGTERM") {
    signalGroup(signal);
    const killTimer = setTimeout(() => signalGroup("SIGKILL"), STOP_TIMEOUT_MS);
    await closed;
    clearTimeout(killTimer);
    return child.exitCode;
  }

  try {
    await waitUntil(`${command} to listen on port ${options.port}`, () => {
      if (!isRunning()) throw new Error(`${command} exited before listening:\n${output}`);
      return isListening(options.port);
    });
  } catch (error) {
    await stop("SIGKILL");
    throw error;
  }
  return { pid, getOutput: () => output, stop };
}
