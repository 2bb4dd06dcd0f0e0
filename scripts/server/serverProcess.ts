import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

export interface ServerProcess {
  url: string;
  /** Resolves to the exit code, or null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production bundle that `buildServer` wrote, on a free loopback port. */
export async function startServerProcess(
  bundlePath: string,
  environment: { DATABASE_URL: string } & Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [bundlePath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const logLines = createInterface(child.stdout);
  const url = await new Promise<string>((resolve, reject) => {
    logLines.on('line', (line) => {
      const listeningUrl = line.match(LISTENING_PATTERN)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    child.on('exit', (code) => reject(new Error(`The server exited with code ${code} at startup`)));
  });
  // Discards the rest of the log, which would otherwise fill the pipe.
  logLines.close();
  child.stdout.resume();

  return {
    url,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
