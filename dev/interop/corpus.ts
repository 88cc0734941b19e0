import { readFileSync } from 'node:fs';
import path from 'node:path';

const corpusDirectory = process.env.CORPUS_DIRECTORY;

/** A row of a corpus directory's `manifest.tsv`. */
export interface CorpusEntry {
  fileName: string;
  filePath: string;
  getColumn(columnName: string): string;
}

/** Like `describe`. Without `CORPUS_DIRECTORY`, `defineTests` does not run and the suite is reported as skipped. */
export function describeWithCorpus(suiteName: string, defineTests: () => void): void {
  if (corpusDirectory) describe(suiteName, defineTests);
  else it.skip(`${suiteName} (CORPUS_DIRECTORY is not set)`, defineTests);
}

function getCorpusPath(...pathSegments: string[]): string {
  if (!corpusDirectory) throw new Error('CORPUS_DIRECTORY is not set');
  return path.resolve(corpusDirectory, ...pathSegments);
}

export function readCorpusFile(...pathSegments: string[]): Uint8Array {
  return new Uint8Array(readFileSync(getCorpusPath(...pathSegments)));
}

export function listCorpusEntries(directoryName: string, manifestName = 'manifest.tsv'): CorpusEntry[] {
  const [columnNames = [], ...rows] = readFileSync(getCorpusPath(directoryName, manifestName), 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));
  return rows.map((cells) => {
    const getColumn = (columnName: string) => cells[columnNames.indexOf(columnName)] ?? '';
    return {
      fileName: getColumn('file'),
      filePath: getCorpusPath(directoryName, getColumn('file')),
      getColumn,
    };
  });
}
