import { inspect } from 'node:util';

import { isCodedError } from '@/core/coded-error';

import { parseCommand } from './parse-command';
import { runSignCommand } from './sign-command';
import { runVerifyCommand } from './verify-command';

export interface CliResult {
  exitCode: number;
  /** Printed to standard output as JSON. */
  output: object;
  /** Printed to standard error. */
  diagnostic?: string;
}

export async function runCli(commandArguments: string[], currentTime = new Date()): Promise<CliResult> {
  try {
    const command = parseCommand(commandArguments);
    const output =
      command.name === 'sign'
        ? await runSignCommand(command, currentTime)
        : await runVerifyCommand(command, currentTime);
    return { exitCode: 0, output };
  } catch (error) {
    return isCodedError(error)
      ? { exitCode: 1, output: { errorCode: error.code }, diagnostic: error.message }
      : { exitCode: 1, output: { errorCode: 'unexpected' }, diagnostic: inspect(error) };
  }
}
