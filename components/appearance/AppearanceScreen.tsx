import { useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { MARK_TYPES } from '@/types/signature-appearance.type';

import { AppearanceSection } from './AppearanceSection';

export function AppearanceScreen({ leading }: Pick<ScreenHeaderProps, 'leading'>) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t('appearance.title')} leading={leading}>
      <Banner
        icon={ShieldCheck}
        title={t('appearance.intro.title')}
        description={t('appearance.intro.description')}
      />
      {MARK_TYPES.map((markType) => (
        <Fragment key={markType}>
          <SectionTitle title={t(`fields.types.${markType}`)} />
          <AppearanceSection
            markType={markType}
            onEdit={() => router.navigate(`/settings/handwriting?markType=${markType}`)}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
