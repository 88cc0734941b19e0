import { Readable } from 'node:stream';

import type { Database } from '../database/database.js';
import type { StoredFile } from './file.repository.js';

type FileExtent = Pick<StoredFile, 'id' | 'sizeBytes'>;

export async function insertFileChunk(
  database: Database,
  { fileId, byteOffset, content }: { fileId: string; byteOffset: number; content: Buffer },
): Promise<void> {
  await database.query('INSERT INTO file_chunks (file_id, byte_offset, content) VALUES ($1, $2, $3)', [
    fileId,
    byteOffset,
    content,
  ]);
}

async function* readFileChunks(database: Database, file: FileExtent): AsyncGenerator<Buffer> {
  let byteOffset = 0;
  while (byteOffset < file.sizeBytes) {
    const { rows } = await database.query<{ content: Buffer }>(
      'SELECT content FROM file_chunks WHERE file_id = $1 AND byte_offset = $2',
      [file.id, byteOffset],
    );
    const content = rows[0]?.content;
    if (!content) throw new Error(`File ${file.id} has no chunk at byte_offset ${byteOffset}`);
    yield content;
    byteOffset += content.length;
  }
}

/** Runs one query per chunk, so that a slow reader holds no database connection. */
export function createFileReadStream(database: Database, file: FileExtent): Readable {
  return Readable.from(readFileChunks(database, file), { objectMode: false });
}
