import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export function hasExited(childProcess: ChildProcess): boolean {
  return childProcess.exitCode !== null || childProcess.signalCode !== null;
}

export async function waitForExit(childProcess: ChildProcess): Promise<void> {
  if (!hasExited(childProcess)) await once(childProcess, 'exit');
}

export async function stopProcess(childProcess: ChildProcess): Promise<void> {
  childProcess.kill('SIGTERM');
  await waitForExit(childProcess);
}
