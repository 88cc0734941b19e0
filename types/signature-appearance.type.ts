import { z } from 'zod';

export const MARK_TYPES = ['signature', 'initials'] as const;
/** Each style is named after its bundled font. */
export const TYPED_STYLES = ['greatVibes', 'badScript', 'pacifico'] as const;

/** See `VectorMark` in core/pdf. */
export const vectorMarkSchema = z.object({
  width: z.number(),
  height: z.number(),
  pathData: z.string(),
  strokeWidth: z.number().nullable(),
});

/** In the units of `CANVAS_SIZE`. */
const strokeSchema = z.array(z.object({ x: z.number(), y: z.number() }));

/** `mark` is what screens and the PDF draw. The other members let the editor reopen it. */
const handwritingSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('drawn'), strokes: z.array(strokeSchema), mark: vectorMarkSchema }),
  z.object({
    kind: z.literal('typed'),
    text: z.string(),
    style: z.enum(TYPED_STYLES),
    mark: vectorMarkSchema,
  }),
]);

export const signatureAppearanceSchema = z.object({
  signature: handwritingSchema.nullable(),
  initials: handwritingSchema.nullable(),
});

export type MarkType = (typeof MARK_TYPES)[number];
export type TypedStyle = (typeof TYPED_STYLES)[number];
export type Stroke = z.infer<typeof strokeSchema>;
export type Handwriting = z.infer<typeof handwritingSchema>;
export type SignatureAppearance = z.infer<typeof signatureAppearanceSchema>;

export const EMPTY_APPEARANCE: SignatureAppearance = { signature: null, initials: null };
