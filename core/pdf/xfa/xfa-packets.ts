import { PDFRef } from 'pdf-lib';
import { uint8ArrayToString } from 'uint8array-extras';

import { getAcroForm } from '@/core/pdf/form/field-tree';
import { decodeLatin1, encodeLatin1 } from '@/core/pdf/reader/latin1';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import { StoredStream } from '@/core/pdf/reader/stored-stream';

import { parseDataValues } from './datasets';
import { parseXfaTemplate, type XfaTemplate } from './template-bindings';

export interface XfaPacket {
  reference: PDFRef;
  stream: StoredStream;
}

/** Returns the packets of the `/XFA` array by name. Empty when the form has no such array. */
export function readXfaPackets(revision: PdfRevision): Map<string, XfaPacket> {
  const elements = revision.getArray(getAcroForm(revision), 'XFA');
  const packets = new Map<string, XfaPacket>();
  for (let index = 0; index + 1 < elements.length; index += 2) {
    const reference = elements[index + 1];
    const stream = revision.resolve(reference);
    if (reference instanceof PDFRef && stream instanceof StoredStream) {
      packets.set(revision.resolveText(elements[index]) ?? '', { reference, stream });
    }
  }
  return packets;
}

export function readPacketXml(revision: PdfRevision, { stream }: XfaPacket): string {
  // TextDecoder is a JavaScript polyfill on a phone, so it is given only the runs that are not ASCII.
  return decodeLatin1(revision.decodeStream(stream)).replace(/[\x80-\xff]+/g, (run) =>
    uint8ArrayToString(encodeLatin1(run)),
  );
}

export function readXfaTemplate(revision: PdfRevision): XfaTemplate | null {
  const packet = readXfaPackets(revision).get('template');
  return packet ? parseXfaTemplate(readPacketXml(revision, packet)) : null;
}

/** Returns the text of each value node by data path, or null without a readable datasets packet. */
export function readXfaData(revision: PdfRevision): Map<string, string> | null {
  const packet = readXfaPackets(revision).get('datasets');
  return packet ? parseDataValues(readPacketXml(revision, packet)) : null;
}
