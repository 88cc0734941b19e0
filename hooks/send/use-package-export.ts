import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  exportFlattenedCopy,
  type ExportFormat,
  exportPreparedFile,
  exportStoredFile,
  listExportFormats,
} from '@/services/sending/export-package';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';

interface FormatChoice {
  packageId: string;
  formats: ExportFormat[];
}

export type PackageExport = ReturnType<typeof usePackageExport>;

/** `start` opens the share sheet. When there are several formats, the caller's `ExportSheet` asks first. */
export function usePackageExport() {
  const { t } = useTranslation();
  const context = useAccountContext();
  const [choice, setChoice] = useState<FormatChoice | null>(null);

  function exportFile(packageId: string, format: ExportFormat): Promise<void> {
    if (format === 'flattened') return exportFlattenedCopy(context, packageId, t('export.flattenedSuffix'));
    return format === 'prepared'
      ? exportPreparedFile(context, packageId)
      : exportStoredFile(context, packageId);
  }

  const selection = useAsyncAction(exportFile);
  const start = useAsyncAction(async (packageId: string) => {
    const formats = await listExportFormats(context, packageId);
    if (formats.length > 1) setChoice({ packageId, formats });
    else await exportFile(packageId, formats[0]);
  });

  return {
    start: start.run,
    isPending: start.isPending || selection.isPending,
    choice,
    selectFormat: selection.run,
    closeChoice: () => setChoice(null),
  };
}
