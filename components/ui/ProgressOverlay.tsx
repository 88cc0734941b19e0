import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { ProgressBar } from './ProgressBar';

interface ProgressOverlayProps {
  isOpen: boolean;
  title: string;
  description?: string;
  /** From 0 to 1, where it is known. */
  progress?: number;
  onCancel?: () => void;
}

/** Blocks the screen, Android's Back included, while a task runs. */
export function ProgressOverlay({ isOpen, title, description, progress, onCancel }: ProgressOverlayProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(isOpen ? title : undefined);

  return (
    <Overlay isOpen={isOpen}>
      <Card role="dialog" aria-label={title} style={styles.panel}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <AppText variant="subheading" align="center">
          {title}
        </AppText>
        {description ? (
          <AppText variant="small" color="textSecondary" align="center">
            {description}
          </AppText>
        ) : null}
        {progress !== undefined && <ProgressBar label={title} progress={progress} />}
        {onCancel && <Button size="medium" variant="text" label={t('common.cancel')} onPress={onCancel} />}
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { width: 280, paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.xxl },
});
