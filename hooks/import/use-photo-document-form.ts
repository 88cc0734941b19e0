import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountContext } from '@/hooks/use-account-context';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { formatDate } from '@/locales/format-date';
import { importPhotos } from '@/services/import/import-photos';
import type { PhotoPage } from '@/types/photo.type';
import { photoDocumentFormSchema } from '@/validation/photo-document.schema';

import { useImportNavigation } from './use-import-navigation';

/** Submitting converts `pages` to a draft, which replaces the screen. */
export function usePhotoDocumentForm(pages: readonly PhotoPage[]) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { openNewDraft } = useImportNavigation();
  const abortControllerRef = useRef<AbortController>(null);
  /** Null unless a conversion is running. */
  const [renderedPageCount, setRenderedPageCount] = useState<number | null>(null);

  const defaultTitle = t('photos.defaultTitle', { date: formatDate(context.clock.getCurrentTime()) });
  const { control, submission } = useSubmittableForm(
    photoDocumentFormSchema,
    { title: defaultTitle, paperSize: 'letter' },
    async (values) => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setRenderedPageCount(0);
      try {
        const result = await importPhotos(context, {
          ...values,
          pages,
          signal,
          onProgress: setRenderedPageCount,
        });
        if (result) openNewDraft(result.packageId);
      } finally {
        setRenderedPageCount(null);
      }
    },
  );
  const { value: paperSize, onChange: setPaperSize } = useController({ control, name: 'paperSize' }).field;

  // An error can name a page number, which an edit makes stale.
  const clearError = useEffectEvent(submission.clearError);
  useEffect(() => context.stores.photoSelection.subscribe(() => clearError()), [context]);

  return {
    control,
    submission,
    paperSize,
    setPaperSize,
    renderedPageCount,
    cancelConversion: () => abortControllerRef.current?.abort(),
  };
}
