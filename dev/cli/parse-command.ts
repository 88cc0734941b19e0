import { parseArgs } from 'node:util';

import { z } from 'zod';

import { CodedError } from '@/core/coded-error';
import { MAX_SIGNER_COUNT } from '@/core/package/manifest.schema';

const USAGE = `Usage:
  sign INPUT OUTPUT --pkcs12 FILE --password TEXT [--signer-count N] [--field-value VALUE]
  verify FILE [--trust-anchor CERTIFICATE]...`;

const signCommandSchema = z
  .strictObject({
    positionals: z.tuple([z.literal('sign'), z.string(), z.string()]),
    pkcs12: z.string(),
    password: z.string(),
    'signer-count': z.string().transform(Number).pipe(z.int().min(1).max(MAX_SIGNER_COUNT)).default(1),
    'field-value': z.string().optional(),
  })
  .transform(({ positionals: [name, inputPath, outputPath], ...options }) => ({
    name,
    inputPath,
    outputPath,
    pkcs12Path: options.pkcs12,
    password: options.password,
    signerCount: options['signer-count'],
    fieldValue: options['field-value'],
  }));

const verifyCommandSchema = z
  .strictObject({
    positionals: z.tuple([z.literal('verify'), z.string()]),
    'trust-anchor': z.array(z.string()).default([]),
  })
  .transform(({ positionals: [name, filePath], ...options }) => ({
    name,
    filePath,
    trustAnchorPaths: options['trust-anchor'],
  }));

export type SignCommand = z.infer<typeof signCommandSchema>;
export type VerifyCommand = z.infer<typeof verifyCommandSchema>;

export function parseCommand(commandArguments: string[]): SignCommand | VerifyCommand {
  // Strict mode would refuse a password or a value that starts with a hyphen.
  const { positionals, values } = parseArgs({
    args: commandArguments,
    strict: false,
    options: {
      pkcs12: { type: 'string' },
      password: { type: 'string' },
      'signer-count': { type: 'string' },
      'field-value': { type: 'string' },
      'trust-anchor': { type: 'string', multiple: true },
    },
  });
  const schema = positionals[0] === 'sign' ? signCommandSchema : verifyCommandSchema;
  const result = schema.safeParse({ ...values, positionals });
  if (!result.success) throw new CodedError('invalidArguments', `${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}
