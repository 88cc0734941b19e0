import { z } from 'zod';

import { DATE_FORMATS } from './date-format';

export const MANIFEST_VERSION = 1;
export const MAX_SIGNER_COUNT = 20;
const MAX_FIELD_COUNT = 5000;
export const MAX_TITLE_LENGTH = 200;
export const MAX_PERSON_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_LABEL_LENGTH = 300;
export const MAX_DECLINE_REASON_LENGTH = 500;

/** The field types that Prepare can add. */
export const PLACEABLE_FIELD_TYPES = ['signature', 'initials', 'date', 'text', 'checkbox'] as const;
/** Radio groups and dropdowns come only from a form's own fields. */
export const FIELD_TYPES = [...PLACEABLE_FIELD_TYPES, 'radio', 'dropdown'] as const;

export type PlaceableFieldType = (typeof PLACEABLE_FIELD_TYPES)[number];
export type FieldType = (typeof FIELD_TYPES)[number];

/** The value of a checked checkbox that Prepare added. */
export const CHECKED_VALUE = 'Yes';

const personSchema = z.object({
  name: z.string().min(1).max(MAX_PERSON_NAME_LENGTH),
  email: z.email().max(MAX_EMAIL_LENGTH),
});

const manifestSignerSchema = personSchema.extend({ id: z.uuid(), order: z.int().positive() });

const manifestFieldSchema = z.object({
  name: z.string().min(1),
  type: z.enum(FIELD_TYPES),
  label: z.string().max(MAX_LABEL_LENGTH),
  required: z.boolean(),
  signerId: z.uuid(),
  dateFormat: z.enum(DATE_FORMATS).optional(),
});

function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

export const manifestSchema = z
  .object({
    version: z.literal(MANIFEST_VERSION),
    packageId: z.uuid(),
    title: z.string().min(1).max(MAX_TITLE_LENGTH),
    owner: personSchema,
    originalHash: z.hash('sha256'),
    preparedAt: z.iso.datetime(),
    signers: z.array(manifestSignerSchema).min(1).max(MAX_SIGNER_COUNT),
    /** Assigned fields only. */
    fields: z.array(manifestFieldSchema).max(MAX_FIELD_COUNT),
  })
  .refine(
    ({ signers }) => signers.every(({ order }, index) => order === index + 1),
    'signers must be in order 1..n',
  )
  .refine(({ signers }) => hasUniqueValues(signers.map(({ id }) => id)), 'signer ids must be unique')
  .refine(({ fields }) => hasUniqueValues(fields.map(({ name }) => name)), 'field names must be unique')
  .refine(
    ({ signers, fields }) => fields.every(({ signerId }) => signers.some(({ id }) => id === signerId)),
    'every signerId must name a signer',
  )
  .refine(
    ({ signers, fields }) =>
      signers.every(({ id }) => fields.some(({ signerId, type }) => signerId === id && type === 'signature')),
    'every signer must have a signature field',
  );

export const declineSchema = z.object({
  packageId: z.uuid(),
  signerId: z.uuid(),
  reason: z.string().max(MAX_DECLINE_REASON_LENGTH),
  declinedAt: z.iso.datetime(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestSigner = z.infer<typeof manifestSignerSchema>;
export type ManifestField = z.infer<typeof manifestFieldSchema>;
export type Decline = z.infer<typeof declineSchema>;
