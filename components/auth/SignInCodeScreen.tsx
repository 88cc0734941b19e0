import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SPACING } from '@/constants/spacing';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useSignInCodeForm } from '@/hooks/account/use-sign-in-code-form';

import { AuthScreen } from './AuthScreen';

interface SignInCodeScreenProps {
  email: string;
  linkToken: string | undefined;
  onChangeAddress: () => void;
}

export function SignInCodeScreen({ email, linkToken, onChangeAddress }: SignInCodeScreenProps) {
  const { t } = useTranslation();
  const { control, submission, resend } = useSignInCodeForm(email, linkToken);

  return (
    <AuthScreen
      title={t('auth.verify.title')}
      description={t('auth.verify.description', { email })}
      error={submission.error}
      onBack={onChangeAddress}
      actions={
        <Button label={t('auth.verify.submit')} isLoading={submission.isPending} onPress={submission.run} />
      }
    >
      <FormTextField
        control={control}
        name="code"
        label={t('auth.verify.codeLabel')}
        placeholder={t('auth.verify.codePlaceholder')}
        hint={t('auth.verify.codeHint')}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        onSubmitEditing={submission.run}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.codeInput}
      />
      <View style={styles.links}>
        <Button
          variant="text"
          size="medium"
          label={t('auth.verify.resend')}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
        <Button
          variant="text"
          size="medium"
          label={t('auth.verify.changeAddress')}
          onPress={onChangeAddress}
        />
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: TEXT_STYLES.heading.fontSize,
    letterSpacing: 2,
    textAlign: 'center',
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', margin: -SPACING.sm },
});
