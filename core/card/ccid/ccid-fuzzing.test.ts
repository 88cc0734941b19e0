import fc from 'fast-check';

import { createApduChannel } from '@/core/card/apdu';
import { CardError } from '@/core/card/card-error';
import { readCertificateDer, selectPivApplication } from '@/core/card/piv-objects';
import { encodeRawDescriptors, READER_MODELS } from '@/dev/fakes/card/reader-models';
import type { SimulatedCard } from '@/dev/fakes/card/simulated-card';
import { createSimulatedCcidReader } from '@/dev/fakes/card/simulated-ccid-reader';
import { createTestCard } from '@/dev/testing/test-card';

import { parseAtr } from './atr';
import { parseCcidDescriptor } from './ccid-descriptor';
import { createCcidReader } from './ccid-reader';
import { encodeT1Block, type T1Block } from './t1-block';
import { createT1Protocol } from './t1-protocol';

const RAW_DESCRIPTORS = encodeRawDescriptors(READER_MODELS.scr3310);

/** Maps byte offsets to their replacement values. */
const createMutations = (maxOffset: number) =>
  fc
    .array(fc.tuple(fc.nat(maxOffset), fc.nat(255)), { minLength: 1, maxLength: 4 })
    .map((entries) => new Map(entries));

async function expectOnlyCardErrors<Input>(
  inputs: fc.Arbitrary<Input>,
  processInput: (input: Input) => unknown,
) {
  let errorCount = 0;
  const property = fc.asyncProperty(inputs, async (input) => {
    try {
      await processInput(input);
    } catch (error) {
      if (!(error instanceof CardError)) throw error;
      errorCount++;
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
  expect(errorCount).toBeGreaterThan(0);
}

async function readCertificateThroughNoise(card: SimulatedCard, mutations: Map<number, number>) {
  const processApdu = await card.powerOn('wired');
  const exchangeApdu = (command: Uint8Array) => Promise.resolve(processApdu(command));
  const pipe = createSimulatedCcidReader(READER_MODELS.scr3310, {
    isCardPresent: () => true,
    powerOnCard: () => Promise.resolve({ atr: card.atr, protocol: card.profile.protocol, exchangeApdu }),
  });
  let offset = 0;
  const readBulk = async (timeoutMs: number) =>
    (await pipe.readBulk(timeoutMs)).map((byte) => mutations.get(offset++) ?? byte);
  const reader = createCcidReader({ ...pipe, readBulk }, parseCcidDescriptor(RAW_DESCRIPTORS));
  const channel = createApduChannel(await reader.connectCard());
  await selectPivApplication(channel);
  return readCertificateDer(channel, '9C');
}

describe('throws only CardError', () => {
  it('for an arbitrary ATR', () =>
    expectOnlyCardErrors(fc.uint8Array({ maxLength: 32 }), (bytes) =>
      parseAtr(Uint8Array.of(0x3b, ...bytes)),
    ));

  it('for mutated USB descriptors', () =>
    expectOnlyCardErrors(createMutations(RAW_DESCRIPTORS.length), (mutations) =>
      parseCcidDescriptor(RAW_DESCRIPTORS.map((byte, offset) => mutations.get(offset) ?? byte)),
    ));

  it.each(['cac', 'piv'] as const)('for mutated reader replies with a %s card', async (cardProfileName) => {
    const { card } = createTestCard({ cardProfileName });

    await expectOnlyCardErrors(createMutations(600), (mutations) =>
      readCertificateThroughNoise(card, mutations),
    );
  });

  it('for an endless cycle of well-formed T=1 blocks', () => {
    const blocks: fc.Arbitrary<T1Block> = fc.record({
      kind: fc.constantFrom('information', 'receiveReady', 'supervisory'),
      sequenceBit: fc.nat(1),
      operation: fc.nat(4),
      hasMore: fc.boolean(),
      hasError: fc.boolean(),
      isResponse: fc.boolean(),
      data: fc.uint8Array({ maxLength: 2 }),
    });

    return expectOnlyCardErrors(fc.array(blocks.map(encodeT1Block), { minLength: 1 }), (cardBlocks) => {
      let blockIndex = 0;
      const transferBlock = () =>
        Promise.resolve(cardBlocks[blockIndex++ % cardBlocks.length] ?? new Uint8Array());
      return createT1Protocol(transferBlock, 4).transmitApdu(new Uint8Array(6));
    });
  });
});
