import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/spacing';
import { MAX_PAGE_COUNT } from '@/core/package/limits';
import { MAX_TITLE_LENGTH } from '@/core/package/manifest.schema';
import { PAPER_SIZES } from '@/core/pdf/photo-document';
import { usePhotoDocumentForm } from '@/hooks/import/use-photo-document-form';
import { usePhotoPages } from '@/hooks/import/use-photo-pages';
import { usePhotoPicker } from '@/hooks/import/use-photo-picker';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

import { PhotoEditorLayout } from './PhotoEditorLayout';
import { PhotoPermissionDialog } from './PhotoPermissionDialog';

export function PhotoDocumentScreen() {
  const { t } = useTranslation();
  const pages = usePhotoPages();
  const picker = usePhotoPicker();
  const { control, submission, paperSize, setPaperSize, renderedPageCount, cancelConversion } =
    usePhotoDocumentForm(pages);

  const hasPages = pages.length > 0;
  const isAtPageLimit = pages.length === MAX_PAGE_COUNT;
  const { leaveScreen, dialogProps } = useDiscardGuard(hasPages);

  const addAction = { label: t('photos.add'), icon: ImagePlus, onPress: picker.pickPhotos };
  const footer = hasPages && (
    <>
      <ErrorBanner error={submission.error} />
      <View style={styles.buttons}>
        <Button
          {...addAction}
          variant="secondary"
          isLoading={picker.isPending}
          isDisabled={isAtPageLimit}
          style={styles.button}
        />
        <Button label={t('photos.create')} onPress={submission.run} style={styles.button} />
      </View>
    </>
  );

  return (
    <Screen
      title={t('photos.title')}
      onLeadingPress={leaveScreen}
      banner={
        isAtPageLimit && (
          <Banner variant="strip" title={t('photos.pageLimit', { pageCount: MAX_PAGE_COUNT })} />
        )
      }
      isScrollable={!hasPages}
      footer={footer}
    >
      {hasPages ? (
        <PhotoEditorLayout pages={pages} paperSize={paperSize}>
          <Card>
            <FormTextField
              control={control}
              name="title"
              label={t('import.documentTitle')}
              maxLength={MAX_TITLE_LENGTH}
              selectTextOnFocus
            />
            <SegmentedControl
              label={t('photos.paperSize')}
              options={PAPER_SIZES.map((value) => ({ value, label: t(`photos.paperSizes.${value}`) }))}
              value={paperSize}
              onValueChange={setPaperSize}
            />
          </Card>
        </PhotoEditorLayout>
      ) : (
        <EmptyState
          illustration="import"
          title={t('photos.empty.title')}
          description={t('photos.empty.description')}
          action={addAction}
        />
      )}
      <PhotoPermissionDialog picker={picker} />
      <Dialog
        {...dialogProps}
        title={t('photos.discard.title')}
        description={t('photos.discard.description')}
        confirmLabel={t('import.discard')}
      />
      {renderedPageCount !== null && (
        <ProgressOverlay
          isOpen
          title={t('photos.creating')}
          description={t('import.progress', { doneCount: renderedPageCount, totalCount: pages.length })}
          progress={renderedPageCount / pages.length}
          onCancel={renderedPageCount < pages.length ? cancelConversion : undefined}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: 150 },
});
