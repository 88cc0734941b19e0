import { type PropsWithChildren, useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import type { DevEnvironment } from '@/dev/environment/dev-environment';

export interface PanelSectionProps {
  environment: DevEnvironment;
  closePanel: () => void;
}

interface RowTextProps {
  label: string;
  detail?: string;
}

/** Unlike the app's palette, so that the panel is never mistaken for a screen of the product. */
export const PANEL_COLORS = {
  background: '#18181B',
  surface: '#27272A',
  text: '#FAFAFA',
  secondaryText: '#A1A1AA',
  action: '#6EE7B7',
  error: '#FCA5A5',
};

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

export function TextRow({ label, detail, children }: PropsWithChildren<RowTextProps>) {
  return (
    <View style={styles.row}>
      <View style={styles.rowText}>
        <Text style={styles.label}>{label}</Text>
        {detail !== undefined && <Text style={styles.detail}>{detail}</Text>}
      </View>
      {children}
    </View>
  );
}

/** Shows progress while `onPress` runs, and its error when it fails. */
export function ActionRow({ onPress, ...textProps }: RowTextProps & { onPress: () => unknown }) {
  const [isRunning, setIsRunning] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    setErrorText(null);
    try {
      await onPress();
    } catch (error) {
      setErrorText(String(error));
    }
    setIsRunning(false);
  }

  return (
    <Pressable
      role="button"
      disabled={isRunning}
      onPress={() => void runAction()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <TextRow {...textProps}>
        {isRunning ? (
          <ActivityIndicator color={PANEL_COLORS.action} />
        ) : (
          <Text aria-hidden style={styles.chevron}>
            ›
          </Text>
        )}
      </TextRow>
      {errorText !== null && <Text style={styles.error}>{errorText}</Text>}
    </Pressable>
  );
}

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...textProps }: SwitchRowProps) {
  return (
    <TextRow {...textProps}>
      <Switch aria-label={textProps.label} value={value} onValueChange={onValueChange} />
    </TextRow>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string | number>(props: ChoiceRowProps<Value>) {
  const { label, options, value, onValueChange } = props;
  return (
    <View>
      <TextRow label={label} />
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onValueChange(option)}
            style={[styles.option, option === value && styles.selectedOption]}
          >
            <Text style={styles.label}>{option}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { color: PANEL_COLORS.secondaryText, fontSize: 13, fontWeight: '600', margin: 8 },
  rows: { backgroundColor: PANEL_COLORS.surface, borderRadius: 12, paddingHorizontal: 14 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, minHeight: 44, paddingVertical: 8 },
  rowText: { flex: 1 },
  label: { color: PANEL_COLORS.text, fontSize: 15 },
  detail: { color: PANEL_COLORS.secondaryText, fontSize: 13 },
  chevron: { color: PANEL_COLORS.action, fontSize: 22 },
  error: { color: PANEL_COLORS.error, fontSize: 13, paddingBottom: 8 },
  pressed: { opacity: 0.6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: 12 },
  option: {
    alignItems: 'center',
    backgroundColor: PANEL_COLORS.background,
    borderColor: 'transparent',
    borderRadius: 8,
    borderWidth: 2,
    justifyContent: 'center',
    minHeight: 44,
    minWidth: 44,
    paddingHorizontal: 10,
  },
  selectedOption: { borderColor: PANEL_COLORS.action },
});
