import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportSheet } from '@/components/send/ExportSheet';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePackageExport } from '@/hooks/send/use-package-export';
import type { UnsentWork } from '@/services/session/unsent-work';

/** The sheet's list is not virtualized. */
const PAGE_SIZE = 20;

const REASON_STYLES = {
  inOutbox: { icon: Send, tone: 'primary' },
  unsentSignature: { icon: Signature, tone: 'warning' },
  unsentDecline: { icon: Ban, tone: 'warning' },
  draft: { icon: FileText, tone: 'neutral' },
} as const;

interface UnsentWorkSheetProps {
  isOpen: boolean;
  onClose: () => void;
  unsentWork: readonly UnsentWork[];
  /** Says what `confirmAction` does to that work. */
  description: string;
  confirmAction: ButtonAction;
}

export function UnsentWorkSheet({
  unsentWork,
  description,
  confirmAction,
  ...sheetProps
}: UnsentWorkSheetProps) {
  const { t } = useTranslation();
  const packageExport = usePackageExport();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [exportedPackageId, setExportedPackageId] = useState<string>();

  function exportPackage(packageId: string) {
    setExportedPackageId(packageId);
    packageExport.start(packageId);
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        title={t('account.unsentWork.title', { count: unsentWork.length })}
        footer={<Button variant="destructiveSecondary" {...confirmAction} />}
      >
        <AppText color="textSecondary">{description}</AppText>
        <View>
          {unsentWork.slice(0, rowCount).map(({ record: { id, title }, reason }) => (
            <ListRow
              key={id}
              {...REASON_STYLES[reason]}
              title={title}
              subtitle={t(`account.unsentWork.reasons.${reason}`)}
              hasTrailingText
              trailing={
                <Button
                  variant="secondary"
                  size="medium"
                  icon={Share}
                  label={t('export.title')}
                  aria-label={t('account.unsentWork.export', { title })}
                  isLoading={packageExport.isPending && id === exportedPackageId}
                  onPress={() => exportPackage(id)}
                />
              }
            />
          ))}
        </View>
        {unsentWork.length > rowCount && (
          <Button
            variant="text"
            size="medium"
            label={t('account.unsentWork.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </Sheet>
      <ExportSheet packageExport={packageExport} />
    </>
  );
}
