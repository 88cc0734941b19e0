import type { TFunction } from 'i18next';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui/IconText';
import type { Modification } from '@/core/package/verification.type';

function describeModification(t: TFunction, { kind, pageIndex, fieldLabel }: Modification): string {
  const description = t(`inspector.modifications.kinds.${kind}`);
  if (fieldLabel) return t('inspector.modifications.inField', { description, fieldLabel });
  if (pageIndex === undefined) return description;
  return t('inspector.modifications.onPage', { description, pageNumber: pageIndex + 1 });
}

export function ModificationList({ modifications }: { modifications: readonly Modification[] }) {
  const { t } = useTranslation();
  return modifications.map((modification, index) => (
    <IconText
      key={index}
      icon={CircleX}
      iconColor="error"
      color="text"
      text={describeModification(t, modification)}
    />
  ));
}
