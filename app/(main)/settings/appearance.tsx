import { Stack } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceSection } from '@/components/appearance/AppearanceSection';
import { HandwritingEditor } from '@/components/appearance/HandwritingEditor';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAppearance } from '@/hooks/appearance/use-appearance';
import { useAccountContext } from '@/hooks/use-account-context';
import { useUser } from '@/hooks/use-session';
import { saveHandwriting } from '@/services/appearance/save-handwriting';
import { MARK_TYPES, type MarkType } from '@/types/signature-appearance.type';

export default function AppearanceRoute() {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { displayName } = useUser();
  const appearance = useAppearance();
  const [editedType, setEditedType] = useState<MarkType | null>(null);

  return (
    <>
      {/* On iOS the swipe that goes back would compete with drawing. */}
      <Stack.Screen options={{ gestureEnabled: editedType === null }} />
      {editedType ? (
        <HandwritingEditor
          markType={editedType}
          signerName={displayName}
          initialKind={appearance[editedType]?.kind ?? 'drawn'}
          initialHandwriting={appearance[editedType]}
          isSaved
          onSubmit={(handwriting) => saveHandwriting(context, editedType, handwriting)}
          onClose={() => setEditedType(null)}
        />
      ) : (
        <Screen title={t('appearance.title')}>
          <Banner
            icon={ShieldCheck}
            title={t('appearance.intro.title')}
            description={t('appearance.intro.description')}
          />
          {MARK_TYPES.map((markType) => (
            <Fragment key={markType}>
              <SectionTitle title={t(`fields.types.${markType}`)} />
              <AppearanceSection markType={markType} onEdit={() => setEditedType(markType)} />
            </Fragment>
          ))}
        </Screen>
      )}
    </>
  );
}
