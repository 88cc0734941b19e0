import { z } from 'zod';

import { titleSchema } from './title.schema';

export const promptFormSchema = z.object({ text: titleSchema });
