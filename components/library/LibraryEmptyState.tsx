import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { PackageListState } from '@/hooks/library/use-package-list';

import { STATUS_STYLES } from './status-styles';

export function LibraryEmptyState({ list }: { list: PackageListState }) {
  const { t } = useTranslation();
  const router = useRouter();

  if (list.totalCount === 0) {
    return (
      <EmptyState
        illustration="import"
        title={t('library.empty.all.title')}
        description={t('library.empty.all.description')}
        action={{ label: t('library.empty.import'), icon: Plus, onPress: () => router.navigate('/import') }}
      />
    );
  }
  const cause = list.filter === 'all' || list.query.trim() !== '' ? 'search' : list.filter;
  return (
    <EmptyState
      icon={cause === 'search' ? SearchX : STATUS_STYLES[cause].icon}
      title={t(`library.empty.${cause}.title`)}
      description={t(`library.empty.${cause}.description`)}
      action={{ label: t('library.empty.showAll'), onPress: list.resetFilters }}
    />
  );
}
