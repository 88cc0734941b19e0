import type { components } from './api.generated.js';

export type ApiSchemas = components['schemas'];
