import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { PageThumbnail } from '@/components/viewer/PageThumbnail';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useAccountContext } from '@/hooks/use-account-context';
import { createThemedStyles } from '@/hooks/use-theme';
import { getTemplateFilePath } from '@/services/templates/template-storage';
import type { TemplateRecord } from '@/types/template.type';

const FRAME_SIZE = 72;
const THUMBNAIL_SIZE = FRAME_SIZE - SPACING.md;

interface TemplateSummaryProps extends Pick<ListRowProps, 'children' | 'onPress'> {
  template: TemplateRecord;
}

export function TemplateSummary({ template, ...rowProps }: TemplateSummaryProps) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const styles = useStyles();
  const pages = useMemo(() => [template.firstPage], [template.firstPage]);
  const fieldCount = template.fields.filter(({ signerId }) => signerId !== null).length;
  const facts = [
    t('library.pageCount', { count: template.pageCount }),
    t('prepare.fieldCount', { count: fieldCount }),
  ];

  const thumbnail = (
    <View aria-hidden style={styles.frame}>
      <PageThumbnail
        uri={context.fileSystem.getUri(getTemplateFilePath(context, template.id))}
        pages={pages}
        pageIndex={0}
        maxWidth={THUMBNAIL_SIZE}
        maxHeight={THUMBNAIL_SIZE}
      />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      title={template.title}
      subtitle={facts.join(' · ')}
      leading={thumbnail}
      trailing={null}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    borderRadius: RADII.md,
    backgroundColor: colors.canvas,
  },
}));
