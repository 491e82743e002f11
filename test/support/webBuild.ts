import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../dev/run/expoCli';

export function exportWebBuild(project = 'dev'): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', project, '--platform', 'web'], {
    env: EXPO_ENVIRONMENT,
    stdio: 'pipe',
  });
}

export interface WebHost {
  url: string;
  stop(): Promise<void>;
}

export async function serveWebBuild(project = 'dev'): Promise<WebHost> {
  const host = fastify({ forceCloseConnections: true });
  await host.register(fastifyStatic, { root: resolve(project, 'dist') });
  return { url: await host.listen({ host: '127.0.0.1', port: 0 }), stop: () => host.close() };
}
