import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/hooks/use-app-context';
import { useToast } from '@/hooks/use-toast';
import { type EditorStore, getActiveSigner } from '@/services/prepare/editor-store';
import { assignField, countSignerFields } from '@/services/prepare/field-assignment';
import { getShortName } from '@/services/prepare/signer-name';
import type { FieldRecord } from '@/types/package-content.type';

/** Returns the handler for a tap on a field. Its identity is stable. */
export function useFieldActivation({ store, getLayout, applyEdit, selectField }: EditorStore) {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const showToast = useToast();

  const toggleAssignment = useCallback(
    (field: FieldRecord) => {
      const signer = getActiveSigner(store.getState());
      const previousCount = countSignerFields(getLayout(), signer.id);
      applyEdit((layout) => assignField(layout, field.name, field.signerId === signer.id ? null : signer.id));

      const count = countSignerFields(getLayout(), signer.id) - previousCount - 1;
      if (count <= 0) return;
      showToast({
        kind: 'info',
        title: t('prepare.field.sectionAssigned', { count, signerName: getShortName(signer.name) }),
      });
    },
    [applyEdit, getLayout, showToast, store, t],
  );

  return useCallback(
    (field: FieldRecord) => {
      haptics.playFeedback('selection');
      if (field.isLocked) {
        showToast({
          kind: 'info',
          title: t('prepare.field.lockedTitle'),
          description: t('prepare.field.lockedDescription'),
        });
      } else if (field.isNew) {
        selectField(field.name);
      } else if (
        store.getState().mode.kind === 'assign' ||
        (field.type === 'signature' && field.signerId === null)
      ) {
        toggleAssignment(field);
      } else {
        selectField(field.name, { kind: 'settings' });
      }
    },
    [haptics, selectField, showToast, store, t, toggleAssignment],
  );
}
