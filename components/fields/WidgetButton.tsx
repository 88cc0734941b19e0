import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface WidgetButtonProps {
  label: string;
  /** Called by a screen reader. A touch reaches the viewer's `onTap` instead. */
  onActivate: () => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A field's box in the viewer's page overlay. */
export function WidgetButton({ label, onActivate, style, children }: WidgetButtonProps) {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={style}
    >
      {children}
    </View>
  );
}
