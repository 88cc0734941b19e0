import { createECDH, X509Certificate } from 'node:crypto';

import { hexToUint8Array, uint8ArrayToHex, uint8ArrayToString } from 'uint8array-extras';
import { z } from 'zod';

import type { CommandApdu } from '@/core/card/apdu';
import {
  extractCertificateDer,
  readCertificateDer,
  readPinPolicy,
  selectPivApplication,
} from '@/core/card/piv-objects';
import { verifyPairingCode } from '@/core/card/piv-pin';
import { findCipherSuite } from '@/core/card/secure-messaging/cipher-suite';
import { parseCvc } from '@/core/card/secure-messaging/cvc';
import { validateCardCvc } from '@/core/card/secure-messaging/cvc-validation';
import { establishSecureMessaging } from '@/core/card/secure-messaging/key-establishment';
import { getTlvValue } from '@/core/card/tlv';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { parseCertificate } from '@/core/pki/certificate';
import { permitsDocumentSigning } from '@/core/pki/certificate-usage';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createScriptedExchange } from '@/dev/testing/scripted-exchange';

import { describeWithCorpus, readCorpusFile } from './corpus';

const hexSchema = z.string().toLowerCase();
const exchangeSchema = z.object({
  command: hexSchema,
  response: hexSchema,
  sw: hexSchema,
  plain_command: hexSchema.optional(),
  plain_response: hexSchema.default(''),
});
const captureSchema = z.object({
  card_info: z.object({ select_response: hexSchema, discovery_object: hexSchema }),
  opacity: z.object({ ephemeral_private_key_d: hexSchema, cvc_raw: hexSchema }),
  sm_session: z.object({ pairing_code_ascii: z.string() }),
  vci_objects: z.object({ CHUID: z.object({ data_hex: hexSchema }) }),
  apdu_exchanges: z.array(exchangeSchema),
});

/** Each capture begins with SELECT and two plain reads, then establishes the keys. */
const KEY_ESTABLISHMENT_INDEX = 3;

function readCapture(cardName: string) {
  return captureSchema.parse(
    JSON.parse(uint8ArrayToString(readCorpusFile('cards', `${cardName}-vci-capture.json`))),
  );
}

const createReplayChannel = (...responses: string[]) =>
  createScriptedExchange(responses.map((data) => `${data}9000`)).channel;

function createCryptoWithEphemeralKey(privateKeyHex: string): CryptoProvider {
  return {
    ...nodeCrypto,
    generateEcdhKeyPair(curve) {
      const ecdh = createECDH(curve === 'P-256' ? 'prime256v1' : 'secp384r1');
      ecdh.setPrivateKey(privateKeyHex, 'hex');
      return {
        publicPoint: ecdh.getPublicKey(),
        computeSharedSecret: (peerPoint) => ecdh.computeSecret(peerPoint),
      };
    },
  };
}

/** The captures write a long plain command in the extended form, with `00` and two length bytes. */
function decodePlainCommand(hex: string): CommandApdu {
  const [classByte = 0, instruction = 0, p1 = 0, p2 = 0, lengthByte = 0, ...body] = hexToUint8Array(hex);
  const data = Uint8Array.from(lengthByte === 0 ? body.slice(2, -2) : body.slice(0, lengthByte));
  return { classByte, instruction, p1, p2, data, expectedLength: body.length > data.length ? 0 : undefined };
}

describeWithCorpus('captures of NIST test cards', () => {
  describe.each([
    ['sd33-03', 'globalPin'],
    ['sd33-04', 'applicationPin'],
    ['sd33-16', 'applicationPin'],
  ])('%s', (cardName, pinKind) => {
    const capture = readCapture(cardName);

    it('reads the PIN policy', async () => {
      const pinPolicy = await readPinPolicy(createReplayChannel(capture.card_info.discovery_object));

      expect(pinPolicy).toEqual({ pinKind, supportsVci: true, requiresPairingCode: true });
    });

    it('reproduces the secure messaging session byte for byte', async () => {
      const exchanges = capture.apdu_exchanges.slice(KEY_ESTABLISHMENT_INDEX);
      const card = createScriptedExchange(exchanges.map(({ response, sw }) => response + sw));
      const suite = findCipherSuite(
        await selectPivApplication(createReplayChannel(capture.card_info.select_response)),
      );
      if (!suite) throw new Error(`${cardName} advertises no cipher suite`);
      const crypto = createCryptoWithEphemeralKey(capture.opacity.ephemeral_private_key_d);
      const [, , , ...laterExchanges] = exchanges;

      const { channel } = await establishSecureMessaging(crypto, card.channel, suite);
      await verifyPairingCode(channel, capture.sm_session.pairing_code_ascii);
      expect(await readCertificateDer(channel, '9A')).not.toBeNull();
      for (const { plain_command, plain_response } of laterExchanges) {
        if (!plain_command) continue;
        const { data } = await channel.sendCommand(decodePlainCommand(plain_command));
        expect(uint8ArrayToHex(data)).toBe(plain_response);
      }

      expect(card.requests).toEqual(exchanges.map(({ command }) => command));
    });

    it('validates the CVC against the content signer', async () => {
      const signerObject = uint8ArrayToHex(readCorpusFile('cards', `${cardName}-signer-5fc122.bin`));
      const channel = createReplayChannel(signerObject, capture.vci_objects.CHUID.data_hex);
      const cvc = parseCvc(hexToUint8Array(capture.opacity.cvc_raw));

      await expect(validateCardCvc(nodeCrypto, channel, cvc)).resolves.toBeUndefined();
    });
  });

  it.each([
    ['sd33-02-9c-container-rsa2048-gzip.bin', { name: 'rsa', modulusBitLength: 2048 }],
    ['sd33-03-9c-container-rsa2048.bin', { name: 'rsa', modulusBitLength: 2048 }],
    ['sd33-04-9c-container-p256.bin', { name: 'ec', curve: 'P-256' }],
    ['sd33-05-9c-container-p384.bin', { name: 'ec', curve: 'P-384' }],
  ])('reads a signing certificate from %s', (fileName, expectedAlgorithm) => {
    const der = extractCertificateDer(getTlvValue(readCorpusFile('cards', fileName), 0x53));
    const certificate = parseCertificate(der ?? new Uint8Array());

    expect(certificate.publicKeyAlgorithm).toEqual(expectedAlgorithm);
    expect(permitsDocumentSigning(certificate)).toBe(true);
  });
});

describeWithCorpus('certificates of a GSA test card', () => {
  it.each([
    ['9a', true],
    ['9c', true],
    ['9d', false],
    ['9e', false],
  ])('slot %s permits signing: %s', (slot, isPermitted) => {
    const { raw } = new X509Certificate(readCorpusFile('cards', `gsa-46-${slot}.crt`));

    expect(permitsDocumentSigning(parseCertificate(raw))).toBe(isPermitted);
  });
});
