import { isCodedError } from '@/core/coded-error';
import { yieldToEventLoop } from '@/core/yield-to-event-loop';
import type { AccountContext } from '@/services/account-context';
import { importFile } from '@/services/packages/import-document';
import type { PackageDependencies } from '@/services/packages/package-content';
import type { ExternalFile } from '@/types/file-system.type';
import type { ImportItem, ImportResult, ImportSource, ImportState } from '@/types/import.type';

const QUEUE_MUTEX_KEY = 'import-queue';

export type ImportDependencies = PackageDependencies & Pick<AccountContext, 'crashReporter'>;

interface ImportJob {
  fileName: string;
  runImport: () => Promise<ImportResult>;
}

async function runJob({ crashReporter }: ImportDependencies, job: ImportJob): Promise<ImportState> {
  try {
    return { status: 'imported', result: await job.runImport() };
  } catch (error) {
    if (!isCodedError(error)) crashReporter.reportError(error);
    return { status: 'failed', error };
  }
}

function setItemState({ stores }: ImportDependencies, item: ImportItem, state: ImportState): ImportItem {
  const updatedItem = { ...item, state };
  stores.importQueue.setState(({ items }) => ({
    items: items.map((otherItem) => (otherItem.id === item.id ? updatedItem : otherItem)),
  }));
  return updatedItem;
}

/** Runs `jobs` one at a time, after any earlier ones. A failed job is returned as an item and stops no other. */
export function runImportJobs(
  context: ImportDependencies,
  source: ImportSource,
  jobs: readonly ImportJob[],
): Promise<ImportItem[]> {
  const entries = jobs.map((job): { job: ImportJob; item: ImportItem } => ({
    job,
    item: { id: context.generateId(), fileName: job.fileName, source, state: { status: 'queued' } },
  }));
  context.stores.importQueue.setState(({ items }) => ({
    items: [...entries.map(({ item }) => item), ...items],
  }));

  return Promise.all(
    entries.map(({ job, item }) =>
      context.packageMutex.runExclusive(QUEUE_MUTEX_KEY, async () => {
        setItemState(context, item, { status: 'importing' });
        // Parsing blocks the thread, so the new state is rendered first.
        await yieldToEventLoop();
        return setItemState(context, item, await runJob(context, job));
      }),
    ),
  );
}

export function importPickedFiles(
  context: ImportDependencies,
  files: readonly ExternalFile[],
): Promise<ImportItem[]> {
  const jobs = files.map((file) => ({ fileName: file.name, runImport: () => importFile(context, file) }));
  return runImportJobs(context, 'picker', jobs);
}

export function isSettledItem({ state }: ImportItem): boolean {
  return state.status === 'imported' || state.status === 'failed';
}

/** Does nothing while an item from `source` is in progress, because a batch is reported as a whole. */
export function clearSettledItems({ stores }: Pick<AccountContext, 'stores'>, source: ImportSource): void {
  const { items } = stores.importQueue.getState();
  if (items.some((item) => item.source === source && !isSettledItem(item))) return;
  stores.importQueue.setState({ items: items.filter((item) => item.source !== source) });
}

/** Returns the result when `items` is exactly one file that was imported. */
export function findSingleResult([item, ...otherItems]: readonly ImportItem[]): ImportResult | undefined {
  return otherItems.length === 0 && item?.state.status === 'imported' ? item.state.result : undefined;
}
