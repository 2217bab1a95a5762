import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Environment } from '@/config';

export type ServerProcess = {
  url: string;
  /** Sends `signal` and resolves with the exit code, or `null` when the signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Runs the production entry point in a child process, on an ephemeral port, with only the given `environment`. */
export async function startServerProcess(environment: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(import.meta.dirname, '..'),
    env: { PORT: '0', FEEDBACK_FROM: 'feedback@udaya.test', FEEDBACK_TO: 'owner@udaya.test', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`server exited with code ${exitCode} before listening`)));
    createInterface(child.stdout).on('line', (line) => {
      const listeningUrl = /listening on ([^"]+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
  });

  return {
    url,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
