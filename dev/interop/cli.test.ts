import { spawnSync } from 'node:child_process';

import { areUint8ArraysEqual } from 'uint8array-extras';

import { CliWorkspace } from '@/dev/testing/cli-workspace';

import { describeWithCorpus, readCorpusFile } from './corpus';
import { extractText, findQpdfProblems, getPdfsigVerdicts, PDFSIG_VALID } from './pdf-tools';

describeWithCorpus('npm run cli', () => {
  let workspace: CliWorkspace;

  beforeEach(() => {
    workspace = new CliWorkspace();
  });

  afterEach(() => workspace.removeDirectory());

  async function spawnSign(input: Uint8Array): Promise<{ status: number | null; stdout: string }> {
    return spawnSync('npm', ['run', '-s', 'cli', '--', ...(await workspace.createSignArguments(input))], {
      encoding: 'utf8',
    });
  }

  it.each([
    ['forms', 'of-306.pdf'],
    ['layouts', 'chrome-invoice.pdf'],
  ])('signs %s/%s twice, as independent tools confirm', async (directoryName, fileName) => {
    const original = readCorpusFile(directoryName, fileName);

    await spawnSign(original);
    await spawnSign(workspace.readOutput());

    const signedBytes = workspace.readOutput();
    expect(areUint8ArraysEqual(signedBytes.subarray(0, original.length), original)).toBe(true);
    expect(getPdfsigVerdicts(signedBytes)).toEqual([PDFSIG_VALID, PDFSIG_VALID]);
    expect(findQpdfProblems(signedBytes)).toEqual([]);
    expect(extractText(signedBytes).match(/Digitally signed by/g)).toHaveLength(2);
  });

  it('prints only the error code of a refusal', async () => {
    expect(await spawnSign(readCorpusFile('forms', 'da-31.pdf'))).toMatchObject({
      status: 1,
      stdout: '{"errorCode":"dynamicXfa"}\n',
    });
  });
});
