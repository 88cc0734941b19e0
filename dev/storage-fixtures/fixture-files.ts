import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { createMemoryDeviceStorage, type DeviceStorage } from '@/dev/fakes/device-storage';

/** The device clock while a fixture is written and while it is opened. */
export const FIXTURE_TIME = new Date('2027-01-04T15:00:00Z');

const INDEX_FILE_NAME = 'storage.json';

const entriesSchema = z.record(z.string(), z.string()).transform((entries) => Object.entries(entries));
/** `files` maps each path on the device to a file name in the fixture's directory. */
const indexSchema = z.object({ files: entriesSchema, records: entriesSchema, secrets: entriesSchema });

/** Throws when `version` already has a fixture: it stands for data on users' devices and never changes. */
export function writeFixture(version: string, { files, records, secrets }: DeviceStorage): void {
  const directory = path.join(__dirname, version);
  mkdirSync(directory);
  const fileNamesByPath: Record<string, string> = {};
  for (const [devicePath, bytes] of files.entries) {
    const fileName = `${createHash('sha256').update(bytes).digest('hex').slice(0, 12)}.pdf`;
    writeFileSync(path.join(directory, fileName), bytes);
    fileNamesByPath[devicePath] = fileName;
  }
  const index: z.input<typeof indexSchema> = {
    files: fileNamesByPath,
    records: Object.fromEntries(records.entries),
    secrets: Object.fromEntries(secrets.entries),
  };
  writeFileSync(path.join(directory, INDEX_FILE_NAME), `${JSON.stringify(index, null, 2)}\n`);
}

export function readFixture(version: string): DeviceStorage {
  const readFile = (fileName: string) => readFileSync(path.join(__dirname, version, fileName));
  const { files, records, secrets } = indexSchema.parse(JSON.parse(readFile(INDEX_FILE_NAME).toString()));
  return createMemoryDeviceStorage({
    files: files.map(([devicePath, fileName]) => [devicePath, new Uint8Array(readFile(fileName))]),
    records,
    secrets,
  });
}
