import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import type { PackageExport } from '@/hooks/send/use-package-export';

const FORMAT_ICONS = { signed: ShieldCheck, flattened: Printer, prepared: FilePenLine, original: FileText };

export function ExportSheet({ packageExport }: { packageExport: PackageExport }) {
  const { t } = useTranslation();
  const { choice, selectFormat, closeChoice } = packageExport;
  const actions = choice?.formats.map((format) => ({
    label: t(`export.formats.${format}.label`),
    description: t(`export.formats.${format}.description`),
    icon: FORMAT_ICONS[format],
    onPress: () => selectFormat(choice.packageId, format),
  }));

  return (
    <ActionMenu
      isOpen={choice !== null}
      onClose={closeChoice}
      title={t('export.title')}
      actions={actions ?? []}
    />
  );
}
