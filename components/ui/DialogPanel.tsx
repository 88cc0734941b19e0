import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/constants/shadows';
import { RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { IconTile } from './IconTile';

export interface DialogPanelProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  confirmLabel: string;
  /** The dialog stays open until its owner closes it. */
  onConfirm: () => void;
  cancelLabel?: string;
  onClose: () => void;
  secondaryAction?: ButtonAction;
  isDestructive?: boolean;
  isPending?: boolean;
  children?: ReactNode;
}

/** The content of `Dialog` and `PromptDialog`. */
export function DialogPanel({
  title,
  description,
  icon,
  confirmLabel,
  onConfirm,
  cancelLabel,
  onClose,
  secondaryAction,
  isDestructive,
  isPending,
  children,
}: DialogPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.panel, { marginBottom: insets.bottom + SPACING.lg }]}
    >
      <ScrollView
        ref={scrollViewRef}
        {...inputScrollProps}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />}
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {description ? <AppText color="textSecondary">{description}</AppText> : null}
        {children}
        <View style={styles.actions}>
          <Button
            size="medium"
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isPending}
            onPress={onConfirm}
          />
          {secondaryAction && <Button size="medium" variant="secondary" {...secondaryAction} />}
          <Button
            size="medium"
            variant={secondaryAction ? 'text' : 'secondary'}
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isPending}
            onPress={onClose}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    width: '88%',
    maxWidth: SIZES.maxDialogWidth,
    marginTop: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.xl,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.overlay,
  },
  content: { gap: SPACING.md, padding: SPACING.xxl },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
}));
