import { z } from 'zod';

import { ERROR_CODES } from './refusal';

export const FAULT_CONTROL_PATH = '/control/fault';

const faultScopeSchema = z.object({
  /** Restricts the fault to paths with this ending, such as "/send". */
  pathSuffix: z.string().optional(),
  /** Clears the fault after this many affected requests. */
  requestCount: z.int().positive().optional(),
});

export const apiFaultSchema = z.discriminatedUnion('mode', [
  // Both drop modes close the connection: dropRequest before the request takes effect, dropResponse after.
  faultScopeSchema.extend({ mode: z.enum(['none', 'dropRequest', 'dropResponse']) }),
  faultScopeSchema.extend({ mode: z.literal('delay'), delayMs: z.int().nonnegative() }),
  faultScopeSchema.extend({ mode: z.literal('refuse'), code: z.enum(ERROR_CODES) }),
]);

export type ApiFault = z.infer<typeof apiFaultSchema>;

export async function setApiFault(fakeApiUrl: string, fault: ApiFault): Promise<void> {
  const response = await fetch(fakeApiUrl + FAULT_CONTROL_PATH, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(fault),
  });
  if (!response.ok) throw new Error(`The fake API rejected the fault: ${await response.text()}`);
}

export async function getApiFault(fakeApiUrl: string): Promise<ApiFault> {
  const response = await fetch(fakeApiUrl + FAULT_CONTROL_PATH);
  return apiFaultSchema.parse(await response.json());
}
