import ShieldOff from 'lucide-react-native/icons/shield-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { removeTrustedCertificates } from '@/services/trust/trusted-certificates';
import type { TrustedCertificateRecord } from '@/types/trusted-certificate.type';

interface TrustedCertificateSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  trustRole: TrustedCertificateRecord['role'];
  records: TrustedCertificateRecord[];
  children: ReactNode;
}

/** A sheet that offers to remove `records`, after a confirmation. */
export function TrustedCertificateSheet({ trustRole, records, ...sheetProps }: TrustedCertificateSheetProps) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const removal = useAsyncAction(async () => {
    await removeTrustedCertificates(context, records);
    showToast({ kind: 'success', title: t('trust.remove.done', { name: sheetProps.title }) });
  });
  const label = records.length > 1 ? t('trust.remove.all') : t('common.remove');

  return (
    <>
      <Sheet
        {...sheetProps}
        footer={<Button variant="destructiveSecondary" label={label} onPress={() => setIsDialogOpen(true)} />}
      />
      <Dialog
        isOpen={isDialogOpen}
        isDestructive
        icon={ShieldOff}
        title={t(`trust.remove.${trustRole}.title`)}
        description={t(`trust.remove.${trustRole}.description`)}
        confirmLabel={label}
        isPending={removal.isPending}
        onConfirm={removal.run}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
