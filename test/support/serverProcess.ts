import {
  execFileSync,
  spawn,
  spawnSync,
  type ChildProcess,
  type SpawnSyncReturns,
} from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Backend } from './headlessPhone';

export function buildServer(): void {
  execFileSync('npm', ['run', '-s', 'build:server'], { stdio: 'inherit' });
}

export interface ServerProcess extends Omit<Backend, 'codeFor'> {
  child: ChildProcess;
  /** Everything that it has logged. */
  log: string[];
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The production build, in a process of its own. */
export async function spawnServer(environment: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['server/dist/server.js'], {
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const log: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    void closed.then(() => reject(new Error('The server did not start')));
    createInterface(child.stdout).on('line', (line) => {
      if (log.push(line) === 1) resolve(/https?:[^"]+/.exec(line)![0]);
    });
  });
  return {
    url,
    child,
    log,
    fetch: (address, init) => fetch(address, init),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

export function runServerCommand(
  program: 'server' | 'admin',
  args: string[],
  environment: Record<string, string>,
): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [`server/dist/${program}.js`, ...args], {
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  });
}
