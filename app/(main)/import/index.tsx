import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ImportItemSection } from '@/components/import/ImportItemSection';
import { OpenInGuide } from '@/components/import/OpenInGuide';
import { PickerRoutes } from '@/components/import/PickerRoutes';
import { TemplateSection } from '@/components/templates/TemplateSection';
import { IconText } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';

export default function ImportRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('import.title')} leading="close">
      <PickerRoutes />
      <ImportItemSection source="picker" />
      <ImportItemSection source="otherApp" emptyContent={<OpenInGuide />} />
      <TemplateSection />
      <IconText icon={ShieldCheck} text={t('import.footnote')} isCentered />
    </Screen>
  );
}
