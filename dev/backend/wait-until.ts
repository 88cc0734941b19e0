const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 60_000;

/** Polls `getResult` until it returns neither undefined nor false. `description` completes "waiting for …". */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Promise<Result | undefined | false>,
): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result !== undefined && result !== false) return result;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
