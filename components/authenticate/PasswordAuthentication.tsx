import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProblemMessage } from '@/components/cards/ProblemMessage';
import { StepHeading } from '@/components/cards/StepHeading';
import { StepScreen } from '@/components/cards/StepScreen';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import { hasErrorCode } from '@/core/coded-error';
import { useSessionSigning } from '@/hooks/authenticate/use-session-signing';
import type { IdentityRecord } from '@/types/identity.type';

import type { AuthenticationProps } from './authentication-props.type';
import { IdentitySummary } from './IdentitySummary';
import { SigningProgressStep } from './SigningProgressStep';

export function PasswordAuthentication({
  frame,
  session,
  documentTitle,
  identity,
  onSign,
}: AuthenticationProps & { identity: IdentityRecord }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const { isSigning, error, clearError, submitSecret } = useSessionSigning({
    session,
    identityId: identity.id,
    isKeyReachable: true,
    signDocument: () => session.signWithPassword(identity, onSign),
  });
  const isPasswordRejected = hasErrorCode(error, 'passwordIncorrect');
  const title = t('authenticate.password.screenTitle');

  function submitPassword() {
    setPassword('');
    submitSecret(password);
  }

  if (isSigning) return <SigningProgressStep documentTitle={documentTitle} usesReader={false} />;
  if (error !== null && !isPasswordRejected) {
    return (
      <StepScreen {...frame} title={title} primaryAction={{ label: t('common.retry'), onPress: clearError }}>
        <ProblemMessage error={error} />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      {...frame}
      title={title}
      primaryAction={{ label: t('authenticate.sign'), isDisabled: password === '', onPress: submitPassword }}
    >
      <IdentitySummary identity={identity} />
      <View style={styles.form}>
        <StepHeading
          title={t('authenticate.password.title')}
          subtitle={t('authenticate.purpose', { documentTitle })}
        />
        <TextField
          isPassword
          autoFocus
          autoComplete="current-password"
          returnKeyType="done"
          label={t('authenticate.password.label')}
          hint={t('authenticate.password.hint')}
          error={isPasswordRejected ? t('errors.passwordIncorrect.title') : undefined}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.xl, marginTop: SPACING.md } });
