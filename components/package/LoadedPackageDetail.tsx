import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportSheet } from '@/components/send/ExportSheet';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/spacing';
import { usePackageActions } from '@/hooks/library/use-package-actions';
import { usePackageExport } from '@/hooks/send/use-package-export';
import { useUser } from '@/hooks/use-session';
import {
  getPrimaryAction,
  listCommonActions,
  listMenuActions,
  type PackageAction,
} from '@/services/library/package-actions';
import type { LoadedPackage } from '@/services/packages/package-content';
import { canSaveTemplate } from '@/services/templates/save-template';

import { ACTION_ICONS } from './action-icons';
import { BlockReasonText } from './BlockReasonText';
import { ExternalSignatureSection } from './ExternalSignatureSection';
import { HistorySection } from './HistorySection';
import { PackageDialogs } from './PackageDialogs';
import { PackageNotices } from './PackageNotices';
import { PagePreview } from './PagePreview';
import { SignerSection } from './SignerSection';

interface LoadedPackageDetailProps {
  loadedPackage: LoadedPackage;
  /** Two columns, with the primary action beside the others instead of in a footer. */
  isWide: boolean;
  headerProps: ScreenHeaderProps;
  dialogProps: ComponentProps<typeof PackageDialogs>;
}

export function LoadedPackageDetail({
  loadedPackage,
  isWide,
  headerProps,
  dialogProps,
}: LoadedPackageDetailProps) {
  const { t } = useTranslation();
  const { email } = useUser();
  const { record, content } = loadedPackage;
  const packageExport = usePackageExport();
  const handlers = usePackageActions(record, packageExport);
  const { action: primaryAction, blockReason } = getPrimaryAction(loadedPackage, email);
  const secondaryActions = listCommonActions(loadedPackage).filter((action) => action !== primaryAction);

  function getActionProps(action: PackageAction) {
    return { ...handlers[action], icon: ACTION_ICONS[action], label: t(`detail.actions.${action}`) };
  }

  const menuActions: MenuAction[] = listMenuActions(loadedPackage, email).map(getActionProps);
  if (canSaveTemplate(loadedPackage)) {
    menuActions.push({
      label: t('templates.save.action'),
      icon: BookmarkPlus,
      onPress: () => dialogProps.onDialogChange('saveTemplate'),
    });
  }

  const primaryProps = {
    ...getActionProps(primaryAction),
    isDisabled: blockReason !== undefined,
    variant: primaryAction === 'signAs' ? 'secondary' : 'primary',
  } as const;
  const blockText = blockReason && <BlockReasonText reason={blockReason} />;
  const footer = !isWide && (
    <>
      {blockText}
      <Button {...primaryProps} />
    </>
  );

  return (
    <Screen {...headerProps} footer={footer}>
      <PackageNotices record={record} isReadOnly={blockReason === 'readOnly'} />
      <PagePreview record={record} pages={content.pages} isLarge={isWide} />
      <View style={styles.actions}>
        {secondaryActions.map((action) => (
          <Button
            key={action}
            {...getActionProps(action)}
            variant="secondary"
            size="medium"
            style={styles.action}
          />
        ))}
        {isWide && <Button {...primaryProps} size="medium" style={styles.primaryAction} />}
      </View>
      {isWide && blockText}
      <ExternalSignatureSection record={record} content={content} />
      <View style={[styles.sections, isWide && styles.columns]}>
        {!record.isViewOnly && (
          <View style={isWide && styles.signerColumn}>
            <SignerSection record={record} content={content} />
          </View>
        )}
        <View style={isWide && styles.historyColumn}>
          <HistorySection record={record} />
        </View>
      </View>
      <PackageDialogs {...dialogProps} extraActions={menuActions} />
      <ExportSheet packageExport={packageExport} />
      <ProgressOverlay
        isOpen={handlers.requestSignatures.isLoading === true}
        title={t('library.duplicate.progress')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: 100 },
  primaryAction: { flexGrow: 2, minWidth: 140 },
  sections: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
  signerColumn: { flex: 5 },
  historyColumn: { flex: 4 },
});
