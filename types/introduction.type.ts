import { z } from 'zod';

export const introductionRecordSchema = z.object({ isCompleted: z.boolean() });
