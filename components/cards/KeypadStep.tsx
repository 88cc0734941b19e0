import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppContext } from '@/hooks/use-app-context';
import { useScreenCaptureGuard } from '@/hooks/use-screen-capture-guard';

import { DigitDots } from './DigitDots';
import { Keypad } from './Keypad';
import { StepHeading } from './StepHeading';
import { type StepFrame, StepScreen } from './StepScreen';

interface KeypadStepProps {
  frame: StepFrame;
  headerActions?: ReactNode;
  /** Shown above the heading. */
  summary?: ReactNode;
  title: string;
  subtitle: string;
  hint: string;
  isHintAlert: boolean;
  minLength: number;
  maxLength: number;
  submitLabel: string;
  onSubmit: (digits: string) => void;
}

/** Collects hidden digits. Only its button submits them. */
export function KeypadStep({
  frame,
  headerActions,
  summary,
  title,
  subtitle,
  hint,
  isHintAlert,
  minLength,
  maxLength,
  submitLabel,
  onSubmit,
}: KeypadStepProps) {
  const { haptics } = useAppContext();
  const [digits, setDigits] = useState('');
  useScreenCaptureGuard();
  useAnnouncement(isHintAlert ? hint : title);

  function editDigits(edit: (currentDigits: string) => string) {
    haptics.playFeedback('selection');
    setDigits((currentDigits) => edit(currentDigits).slice(0, maxLength));
  }

  function submitDigits() {
    setDigits('');
    onSubmit(digits);
  }

  return (
    <StepScreen
      {...frame}
      headerActions={headerActions}
      primaryAction={{ label: submitLabel, isDisabled: digits.length < minLength, onPress: submitDigits }}
    >
      {summary}
      <View style={styles.entry}>
        <StepHeading title={title} subtitle={subtitle} />
        <DigitDots enteredCount={digits.length} minLength={minLength} />
        <AppText
          role={isHintAlert ? 'alert' : undefined}
          variant={isHintAlert ? 'smallStrong' : 'small'}
          color={isHintAlert ? 'error' : 'textSecondary'}
          align="center"
        >
          {hint}
        </AppText>
        <Keypad
          onDigitPress={(digit) => editDigits((currentDigits) => currentDigits + digit)}
          onDeletePress={() => editDigits((currentDigits) => currentDigits.slice(0, -1))}
        />
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
});
