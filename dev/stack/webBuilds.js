// Static builds of the dev entries, which browser tests and benchmarks run against.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { getAddresses, ROOT_DIRECTORY } from './environment.js';

const SHARED_SOURCES = ['functions/domain', 'dev/addresses.js', 'package-lock.json'];

const WEB_BUILDS = {
  app: {
    command: ['expo', 'export', '--no-minify', '--platform', 'web', '--output-dir', 'dist', 'dev'],
    outputDirectory: 'dev/dist',
    sources: ['App.js', 'src', 'adapters', 'dev/index.js', 'dev/app', 'dev/adapters'],
  },
  backoffice: {
    command: ['vite', 'build', 'dev/backoffice'],
    outputDirectory: 'dev/backoffice/dist',
    sources: [
      'backoffice',
      'dev/backoffice',
      'src/services',
      'src/hooks/useForm*.js',
      'src/hooks/useIsOnline.js',
      'src/theme',
      'src/locales/*/common.json',
      'src/locales/*/errors.json',
      'src/locales/*/validation.json',
    ],
  },
};

function runCommand([program, ...args]) {
  return promisify(execFile)(program, args, { cwd: ROOT_DIRECTORY });
}

function getModifiedTime(filePath) {
  const stats = statSync(path.resolve(ROOT_DIRECTORY, filePath), { throwIfNoEntry: false });
  return stats?.mtimeMs ?? 0;
}

async function isOutdated(indexPath, sources) {
  const listCommand = ['git', 'ls-files', '--cached', '--others', '--exclude-standard'];
  const { stdout } = await runCommand([...listCommand, ...sources, ...SHARED_SOURCES]);
  const sourcePaths = stdout.trim().split('\n');
  return sourcePaths.some((sourcePath) => getModifiedTime(sourcePath) > getModifiedTime(indexPath));
}

/** Builds `name` ("app" or "backoffice") if a source changed, and serves it on its port. */
export async function serveWebBuild(name) {
  const { command, outputDirectory, sources } = WEB_BUILDS[name];
  const root = path.join(ROOT_DIRECTORY, outputDirectory);
  if (await isOutdated(path.join(root, 'index.html'), sources)) await runCommand(command);

  const { host, ports } = getAddresses();
  const server = express()
    .use(express.static(root, { dotfiles: 'allow' }))
    .use((request, response) => response.sendFile('index.html', { root }))
    .listen(ports[name], host);
  await once(server, 'listening');
}
