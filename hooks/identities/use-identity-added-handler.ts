import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/hooks/use-app-context';
import { useGoBack } from '@/hooks/use-go-back';
import { useToast } from '@/hooks/use-toast';

/** Returns a function that confirms a new identity and returns to the screen that asked for one. */
export function useIdentityAddedHandler(): () => void {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const navigation = useNavigation();
  const showToast = useToast();
  const goBack = useGoBack();
  return () => {
    haptics.playFeedback('success');
    showToast({ kind: 'success', title: t('identities.added') });
    // The user may have left while the key was being generated or encrypted.
    if (navigation.isFocused()) goBack();
  };
}
