import { z } from 'zod';

import { packageVersionSchema } from './api.type';

/** A download link that waits for sign-in. It is stored because reading the sign-in mail can end the app. */
export const deferredDownloadSchema = z.object({ version: packageVersionSchema.nullable() });
