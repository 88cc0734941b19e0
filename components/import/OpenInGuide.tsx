import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

export function OpenInGuide() {
  const { t } = useTranslation();
  return (
    <Card variant="rows">
      <ListRow icon={Paperclip} title={t('import.openIn.title')} subtitle={t('import.openIn.description')} />
    </Card>
  );
}
