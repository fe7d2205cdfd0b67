import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

const ROOT = path.join(__dirname, "../..");

/** Runs a server as a process of its own on a free port, and waits for the address that it prints. */
export async function spawnServer(
  env: Record<string, string>,
  nodeArguments = ["--import", "tsx", "dev/server/main.ts"],
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT,
    env: { ...process.env, PORT: "0", ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const ended = once(child, "exit");
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.forEach(resolve));
    void ended.then(() => reject(new Error("The server ended before it listened")));
  });
  return {
    url,
    pid: child.pid,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
