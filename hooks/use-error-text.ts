import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isCodedError } from '@/core/coded-error';
import type { ErrorText } from '@/locales/en/errors/error-text.type';

/** Returns a function that translates any thrown value. A value without a known code reads as unexpected. */
export function useErrorText(): (error: unknown) => ErrorText {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      const { code, details } = isCodedError(error) ? error : { code: 'unexpected', details: {} };
      const translatePart = (part: keyof ErrorText) =>
        t(`errors.${code}.${part}`, { defaultValue: t(`errors.unexpected.${part}`), replace: details });
      return { title: translatePart('title'), description: translatePart('description') };
    },
    [t],
  );
}
