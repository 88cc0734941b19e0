import { createMemorySource } from '@/core/byte-source';
import { readDocumentInfo } from '@/core/package/document-info';
import { CHECKED_VALUE, PLACEABLE_FIELD_TYPES } from '@/core/package/manifest.schema';
import type { DocumentInfo, LayoutField } from '@/core/package/package.type';
import type { FormField } from '@/core/pdf/document.type';
import { listSignableFields } from '@/dev/cli/automatic-layout';
import { createPlacementAllocator } from '@/dev/cli/free-placements';
import { nodeCrypto } from '@/dev/fakes/node-crypto';

import { appendSignature, buildPreparedPackage, createLayoutField, getTestSigner } from './package-builder';

export const SAMPLE_TEXTS = ['Nguyễn', 'Łukasz', 'Ярослав', 'a (b) \\ c', 'Dana Reyes'];

const SAMPLE_PARAGRAPH =
  'Access is needed to keep the property records of the unit, and to file its monthly report.\nSecond line.';
const MIN_PARAGRAPH_AREA = 6000;
const MIN_CHARACTER_WIDTH = 4;

export interface FullLayout {
  /** Zero when the document permits no further signature. */
  signerCount: number;
  fields: LayoutField[];
  /** Returns a value for each of that signer's fields. */
  getValues(order: number): Record<string, string>;
}

function createSampleValue(
  { kind, widgets, options, isMultiline, maxLength }: FormField,
  index: number,
): string {
  if (kind === 'dropdown') return options.at(-1)?.value ?? '';
  if (kind !== 'text') return widgets.at(-1)?.onValue ?? '';
  const fitsParagraph =
    isMultiline && widgets.every(({ rect }) => rect.width * rect.height > MIN_PARAGRAPH_AREA);
  const characterCount = Math.min(...widgets.map(({ rect }) => rect.width)) / MIN_CHARACTER_WIDTH;
  const text = fitsParagraph
    ? SAMPLE_PARAGRAPH
    : (SAMPLE_TEXTS[index % SAMPLE_TEXTS.length] ?? '').slice(0, characterCount);
  return text.slice(0, maxLength ?? undefined).trimEnd();
}

function createNewFields(info: DocumentInfo, orders: readonly number[]): LayoutField[] {
  const allocatePlacement = createPlacementAllocator(info);
  const types = info.permission === 'edit' ? PLACEABLE_FIELD_TYPES : (['signature'] as const);
  return orders.flatMap((order) =>
    types.map((type) =>
      createLayoutField(type, order, { name: `new-${type}-${order}`, placement: allocatePlacement() }),
    ),
  );
}

/**
 * Shares every unlocked field of `original` among up to `maxSignerCount` signers. A signer for whom it has no
 * signature field gets a new field of each type that it permits.
 */
export function createFullLayout(original: Uint8Array, maxSignerCount: number): FullLayout {
  const info = readDocumentInfo(nodeCrypto, createMemorySource(original));
  const signatureFields =
    info.permission === 'readOnly' ? [] : listSignableFields(info).slice(0, maxSignerCount);
  const signerCount = info.canAddSignatureFields ? maxSignerCount : signatureFields.length;
  const orders = Array.from({ length: signerCount }, (_, index) => index + 1);
  const fields = createNewFields(info, orders.slice(signatureFields.length));
  const valuesByName = new Map(
    fields.map(({ name, type }) => [name, type === 'checkbox' ? CHECKED_VALUE : SAMPLE_TEXTS.join(' ')]),
  );

  info.formFields.forEach((field, index) => {
    const { name, kind, label, value, isLocked } = field;
    if (isLocked || kind === 'pushButton' || (kind === 'signature' && !signatureFields.includes(field)))
      return;
    const ownerIndex = signatureFields.findIndex(
      (owner) => owner === field || owner.lockedFieldNames.includes(name),
    );
    const order = 1 + (ownerIndex < 0 ? index % signerCount : ownerIndex);
    fields.push(createLayoutField(kind, order, { name, label, value, placement: null }));
    valuesByName.set(name, createSampleValue(field, index));
  });

  const valueFields = fields.filter(({ type }) => !['signature', 'initials', 'date'].includes(type));
  return {
    signerCount,
    fields,
    getValues: (order) =>
      Object.fromEntries(
        valueFields
          .filter(({ signerId }) => signerId === getTestSigner(order).id)
          .map(({ name }) => [name, valuesByName.get(name) ?? '']),
      ),
  };
}

export async function signFullLayout(original: Uint8Array, layout: FullLayout): Promise<Uint8Array> {
  let bytes = await buildPreparedPackage({ original, ...layout });
  for (let order = 1; order <= layout.signerCount; order++) {
    bytes = await appendSignature(bytes, order, { values: layout.getValues(order) });
  }
  return bytes;
}
