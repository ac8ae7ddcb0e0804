// Child processes of the stack: start, readiness and shutdown.
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { getAddresses, ROOT_DIRECTORY } from './environment.js';
import { StartupError } from './prerequisites.js';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

const runningChildren = new Set();
let isStopping = false;

/** Stops every child process, then exits. */
export async function stopAndExit(exitCode) {
  if (isStopping) return;
  isStopping = true;
  const exits = [...runningChildren].map((child) => {
    // The negative id signals the child's process group, which includes its workers.
    process.kill(-child.pid, 'SIGINT');
    return once(child, 'exit');
  });
  await Promise.all(exits);
  process.exit(exitCode);
}

/** Runs `main`, and stops the stack on a signal or an error. */
export function runWithShutdown(main) {
  function handleError(error) {
    console.error(error instanceof StartupError ? error.message : error);
    stopAndExit(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(130));
  process.on('uncaughtException', handleError);
  main().catch(handleError);
}

/** Starts a server process and resolves once its log contains `readyText`. */
export async function startServerProcess({ name, command, args, readyText }) {
  const logPath = path.join(ROOT_DIRECTORY, '.cache', `${name}-${getAddresses().ports.app}.log`);
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'w');
  const stdio = ['ignore', logFile, logFile];
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio, detached: true });
  await once(child, 'spawn');
  runningChildren.add(child);
  child.on('exit', () => {
    runningChildren.delete(child);
    if (!isStopping) console.error(`Process "${name}" exited unexpectedly. See ${logPath}`);
    stopAndExit(1);
  });

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!readFileSync(logPath, 'utf8').includes(readyText)) {
    if (Date.now() > deadline) throw new StartupError(`"${name}" timed out. See ${logPath}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
