import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import serveFiles from 'serve-handler';

import { REPOSITORY_ROOT } from './apiProcess';

/** Writes the production web client for the API at `apiUrl` to `outputDirectory`. */
export function exportWebClient(apiUrl: string, outputDirectory: string): void {
  execFileSync('npm', ['run', 'export:web', '--', '--output-dir', outputDirectory], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  });
}

/** Serves an export on loopback, with `index.html` for every path that is not a file. */
export async function serveWebClient(directory: string, port: number): Promise<Server> {
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => serveFiles(request, response, options));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
