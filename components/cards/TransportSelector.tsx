import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { CardAccessState } from '@/hooks/authenticate/use-card-access';

const TRANSPORT_KINDS = ['wired', 'nfc'] as const;

export function TransportSelector({ cardAccess }: { cardAccess: CardAccessState }) {
  const { t } = useTranslation();
  const { transportKind, chooseTransportKind } = cardAccess;
  return (
    <SegmentedControl
      label={t('cards.transport.label')}
      options={TRANSPORT_KINDS.map((kind) => ({ value: kind, label: t(`cards.transport.${kind}`) }))}
      value={transportKind}
      onValueChange={(kind) => {
        if (kind !== transportKind) chooseTransportKind(kind);
      }}
    />
  );
}
