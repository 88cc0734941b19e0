import { z } from 'zod';

import { fieldRecordSchema, pageGeometrySchema } from './package-content.type';

const templateRoleSchema = z.object({
  /** The `signerId` of the role's fields. */
  id: z.string(),
  name: z.string(),
  /** The user had this role in the package that the template was saved from. */
  isUser: z.boolean(),
});

/** A layout without people or values. Writing this record commits the template's file. */
export const templateRecordSchema = z.object({
  id: z.string(),
  title: z.string(),
  pageCount: z.int(),
  firstPage: pageGeometrySchema,
  /** In signing order. */
  roles: z.array(templateRoleSchema),
  fields: z.array(fieldRecordSchema),
});

export type TemplateRecord = z.infer<typeof templateRecordSchema>;
