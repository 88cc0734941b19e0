import { z } from 'zod';

import { PAPER_SIZES } from '@/core/pdf/photo-document';

import { titleSchema } from './title.schema';

export const photoDocumentFormSchema = z.object({ title: titleSchema, paperSize: z.enum(PAPER_SIZES) });
