import { z } from 'zod';

import { probePort } from '@/dev/backend/http-listener';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const portsSchema = z.object({
  API_PORT: portSchema.default(4000),
  FAKE_API_PORT: portSchema.default(4001),
  MAIL_INBOX_PORT: portSchema.default(4002),
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8082),
});

export type Ports = z.infer<typeof portsSchema>;

/** Reads the ports from the environment, and throws if one of them is taken on `host`. */
export async function getAvailablePorts(host: string): Promise<Ports> {
  const { data: ports, error } = portsSchema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));
  for (const [variableName, port] of Object.entries(ports)) {
    await probePort({ host, port }).catch((cause: unknown) => {
      throw new Error(`Port ${port} is in use. Stop the process that holds it, or set ${variableName}.`, {
        cause,
      });
    });
  }
  return ports;
}
