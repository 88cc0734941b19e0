import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultHeading } from '@/components/sign/ResultHeading';
import { Card } from '@/components/ui/Card';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

interface DeliverySummaryProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  description: string;
  documentTitle: string;
  recipients: readonly string[];
  /** Shown between the description and the card. */
  notice?: ReactNode;
  /** Further rows of the card. */
  children?: ReactNode;
}

export function DeliverySummary(props: DeliverySummaryProps) {
  const { icon, tone, title, description, documentTitle, recipients, notice, children } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ResultHeading icon={icon} tone={tone} title={title} description={description} />
      {notice}
      <Card variant="rows">
        <ListRow icon={FileText} title={documentTitle} />
        <LabelValueRow label={t('outbox.details.recipients')} value={recipients.join('\n')} />
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
});
