import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/hooks/use-app-context';
import { useToast } from '@/hooks/use-toast';
import { type EditorStore, getActiveSigner } from '@/services/prepare/editor-store';
import { assignField } from '@/services/prepare/field-assignment';
import type { FieldRecord } from '@/types/package-content.type';

/** Returns the handler for a tap on a field. Its identity is stable. */
export function useFieldActivation({ store, applyEdit, selectField }: EditorStore) {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const showToast = useToast();

  return useCallback(
    ({ name, type, signerId, isLocked, isNew }: FieldRecord) => {
      haptics.playFeedback('selection');
      if (isLocked) {
        showToast({
          kind: 'info',
          title: t('prepare.field.lockedTitle'),
          description: t('prepare.field.lockedDescription'),
        });
      } else if (isNew) {
        selectField(name);
      } else if (store.getState().mode.kind === 'assign' || (type === 'signature' && signerId === null)) {
        const activeSignerId = getActiveSigner(store.getState()).id;
        applyEdit((layout) => assignField(layout, name, signerId === activeSignerId ? null : activeSignerId));
      } else {
        selectField(name, { kind: 'settings' });
      }
    },
    [applyEdit, haptics, selectField, showToast, store, t],
  );
}
