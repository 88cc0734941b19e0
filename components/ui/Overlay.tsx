import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useHardwareBack } from '@/hooks/use-hardware-back';

import { OverlayReactContext } from './OverlayProvider';

interface OverlayPortalProps {
  /** Called for a tap on the scrim, Android's Back and VoiceOver's escape gesture. */
  onClose?: () => void;
  children: ReactNode;
}

/**
 * The modal layer of `Sheet`, `Dialog` and `ProgressOverlay`. It is a portal rather than a native `Modal`,
 * because iOS refuses to present a second modal, a picker or the share sheet while one is closing.
 */
export function Overlay({ isOpen, ...portalProps }: OverlayPortalProps & { isOpen: boolean }) {
  // A link or an incoming file can push another screen over the owner of an open overlay.
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <OverlayPortal {...portalProps} /> : null;
}

function OverlayPortal({ onClose, children }: OverlayPortalProps) {
  const id = useId();
  const host = use(OverlayReactContext);
  if (!host) throw new Error('Overlay was rendered outside OverlayProvider');

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => host.hideOverlay(id);
  }, [host, id]);

  // A passive effect would deliver a controlled input's value late, which moves the caret.
  useLayoutEffect(() => {
    host.showOverlay(id, children, onClose);
  }, [children, host, id, onClose]);

  useHardwareBack(() => onClose?.());
  return null;
}
