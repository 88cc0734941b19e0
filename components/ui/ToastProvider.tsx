import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { SHADOWS } from '@/constants/shadows';
import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { type Toast, ToastReactContext, ToastSuspensionReactContext } from '@/hooks/use-toast';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears a one-button footer, and the tab bar with its raised button. */
const BOTTOM_OFFSET = 88;
const KIND_ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

/** Shows one toast at a time: a new one replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [isSuspended, setIsSuspended] = useState(false);

  useEffect(() => {
    if (!toast || isSuspended) return;
    // The keyboard would cover the toast, and a failure must be seen.
    if (toast.kind === 'error') Keyboard.dismiss();
    const durationMs = toast.description || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, isSuspended]);

  return (
    <ToastReactContext value={setToast}>
      <ToastSuspensionReactContext value={setIsSuspended}>{children}</ToastSuspensionReactContext>
      {toast && !isSuspended && (
        <ToastMessage key={toast.title} toast={toast} onDismiss={() => setToast(null)} />
      )}
    </ToastReactContext>
  );
}

function ToastMessage({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const { title, description, kind = 'success', action } = toast;
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Icon = KIND_ICONS[kind];
  useAnnouncement(description ? `${title}. ${description}` : title);

  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[styles.background, kind === 'error' && styles.errorBackground]}
      />
      <View style={styles.message}>
        <Icon size={ICON_SIZES.md} color={colors.onInverseSurface} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color="onInverseSurface">
            {title}
          </AppText>
          {description ? (
            <AppText variant="small" color="onInverseSurface">
              {description}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="onInverseSurface" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// Only the action takes touches, so that a toast never blocks the controls below it.
const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    width: '92%',
    maxWidth: SIZES.maxDialogWidth,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.lg,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'none',
  },
  errorBackground: { backgroundColor: colors.error },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', paddingRight: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
