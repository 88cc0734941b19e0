import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { z } from 'zod';

const TOOL_TIMEOUT_MS = 100_000;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const QPDF_ERROR_STATUS = 2;

/** Runs `command` on a temporary copy of `pdfBytes`. Throws when the command is not installed. */
function runPdfTool(
  pdfBytes: Uint8Array,
  command: string,
  createArguments: (pdfPath: string) => string[],
): SpawnSyncReturns<Buffer> {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'cachet-interop-'));
  try {
    const pdfPath = path.join(directory, 'document.pdf');
    writeFileSync(pdfPath, pdfBytes);
    const options = { timeout: TOOL_TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES };
    const result = spawnSync(command, createArguments(pdfPath), options);
    if (result.error) throw result.error;
    return result;
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns the errors and warnings of `qpdf --check`, without file names. Empty for a clean file. */
export function findQpdfProblems(pdfBytes: Uint8Array): string[] {
  const { status, stderr } = runPdfTool(pdfBytes, 'qpdf', (pdfPath) => ['--check', pdfPath]);
  const problems = stderr
    .toString()
    .split('\n')
    .filter((line) => line.includes('document.pdf'))
    .map((line) => line.replace(/\S*document\.pdf/, ''));
  return status === QPDF_ERROR_STATUS ? [...problems, `exit status ${status}`] : problems;
}

export const PDFSIG_VALID = 'Signature is Valid.';

/** Returns pdfsig's verdict on each signed field, such as `PDFSIG_VALID` or `Digest Mismatch.` */
export function getPdfsigVerdicts(pdfBytes: Uint8Array): string[] {
  const { stdout } = runPdfTool(pdfBytes, 'pdfsig', (pdfPath) => ['-nocert', '-no-ocsp', pdfPath]);
  return Array.from(stdout.toString().matchAll(/Signature Validation: (.*)/g), ([, verdict = '']) => verdict);
}

const pyHankoVerdictSchema = z.object({
  fieldName: z.string(),
  /** The digest and the CMS signature verify. */
  isSignatureValid: z.boolean(),
  /** Why difference analysis rejects a later revision, or null. */
  diffRejection: z.string().nullable(),
});

/** Returns the Python interpreter that the `pyhanko` command on PATH names in its first line. */
function findPyHankoInterpreter(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const commandPath = directories.map((directory) => path.join(directory, 'pyhanko')).find(existsSync);
  const interpreter = commandPath && /^#!(\S+)/.exec(readFileSync(commandPath, 'utf8'))?.[1];
  if (!interpreter) throw new Error('pyhanko is not on PATH');
  return interpreter;
}

/** Returns a verdict for each signature, oldest first. Nothing is fetched, and trust is not evaluated. */
export function getPyHankoVerdicts(
  pdfBytes: Uint8Array,
  { analyzeDifferences = true } = {},
): z.infer<typeof pyHankoVerdictSchema>[] {
  const scriptPath = path.join(__dirname, 'validate_with_pyhanko.py');
  const options = analyzeDifferences ? [] : ['--skip-diff'];
  const { status, stdout, stderr } = runPdfTool(pdfBytes, findPyHankoInterpreter(), (pdfPath) => [
    scriptPath,
    pdfPath,
    ...options,
  ]);
  if (status !== 0) throw new Error(`pyHanko failed: ${stderr.toString()}`);
  return z.array(pyHankoVerdictSchema).parse(JSON.parse(stdout.toString()));
}

/** Returns the text that poppler finds on the pages and in field appearances. */
export function extractText(pdfBytes: Uint8Array): string {
  return runPdfTool(pdfBytes, 'pdftotext', (pdfPath) => ['-raw', pdfPath, '-']).stdout.toString();
}

export interface GrayImage {
  width: number;
  height: number;
  /** Row by row from the top left. 0 is black. */
  pixels: Uint8Array;
}

/** Renders a page's crop box upright, with poppler. */
export function renderPage(pdfBytes: Uint8Array, pageIndex: number, pixelsPerInch: number): GrayImage {
  const pageNumber = String(pageIndex + 1);
  const options = ['-gray', '-cropbox', '-r', String(pixelsPerInch), '-f', pageNumber, '-l', pageNumber];
  const { stdout, stderr } = runPdfTool(pdfBytes, 'pdftoppm', (pdfPath) => [...options, pdfPath]);
  const header = /^P5\s(\d+) (\d+)\s255\s/.exec(stdout.toString('latin1', 0, 32));
  if (!header) throw new Error(`pdftoppm rendered no image for pageIndex ${pageIndex}: ${stderr.toString()}`);
  return { width: Number(header[1]), height: Number(header[2]), pixels: stdout.subarray(header[0].length) };
}
