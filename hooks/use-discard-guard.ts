import { useNavigation } from 'expo-router';
import { useLayoutEffect, useState } from 'react';

import { useGoBack } from './use-go-back';
import { useHardwareBack } from './use-hardware-back';

/** While `hasUnsavedInput`, leaving the screen needs confirmation in a `Dialog` that takes `dialogProps`. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isOpen, setIsOpen] = useState(false);
  const leaveScreen = hasUnsavedInput ? () => setIsOpen(true) : goBack;

  useHardwareBack(leaveScreen, hasUnsavedInput);
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: !hasUnsavedInput }),
    [hasUnsavedInput, navigation],
  );

  return {
    leaveScreen,
    dialogProps: { isOpen, isDestructive: true, onClose: () => setIsOpen(false), onConfirm: goBack },
  };
}
