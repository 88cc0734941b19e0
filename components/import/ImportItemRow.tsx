import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { STATUS_STYLES } from '@/components/library/status-styles';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/colors';
import { useImportNavigation } from '@/hooks/import/use-import-navigation';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useErrorText } from '@/hooks/use-error-text';
import { useTheme } from '@/hooks/use-theme';
import { type DisplayOutcome, getDisplayOutcome } from '@/services/import/import-outcome';
import type { ImportItem, ImportResult } from '@/types/import.type';

const OUTCOME_STYLES: Record<DisplayOutcome, { icon: LucideIcon; tone: Tone }> = {
  draftCreated: { icon: FileCheck, tone: 'success' },
  received: { icon: FileCheck, tone: 'success' },
  updated: { icon: FileCheck, tone: 'success' },
  identical: { icon: FileText, tone: 'primary' },
  earlier: { icon: FileClock, tone: 'primary' },
  readOnly: { icon: Lock, tone: 'primary' },
  diverged: STATUS_STYLES.conflictingCopy,
  modified: STATUS_STYLES.modified,
};

function ImportedRow({ fileName, result }: { fileName: string; result: ImportResult }) {
  const { t } = useTranslation();
  const { openPackage } = useImportNavigation();
  const outcome = getDisplayOutcome(useAccountContext(), result);
  return (
    <ListRow
      title={fileName}
      subtitle={t(`import.outcomes.${outcome}.title`)}
      leading={<IconTile {...OUTCOME_STYLES[outcome]} />}
      onPress={() => openPackage(result)}
    />
  );
}

function FailedRow({ fileName, error }: { fileName: string; error: unknown }) {
  const { title, description } = useErrorText()(error);
  useAnnouncement(`${fileName}. ${title}`);
  return (
    <ListRow title={fileName} leading={<IconTile icon={CircleAlert} tone="error" />}>
      <AppText variant="smallStrong" color="error">
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {description}
      </AppText>
    </ListRow>
  );
}

export function ImportItemRow({ item: { fileName, state } }: { item: ImportItem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (state.status === 'imported') return <ImportedRow fileName={fileName} result={state.result} />;
  if (state.status === 'failed') return <FailedRow fileName={fileName} error={state.error} />;
  return (
    <ListRow
      title={fileName}
      subtitle={t(`import.states.${state.status}`)}
      icon={FileText}
      tone="neutral"
      trailing={state.status === 'importing' && <ActivityIndicator aria-hidden color={colors.primary} />}
    />
  );
}
