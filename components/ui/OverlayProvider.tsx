import { PortalProvider } from '@gorhom/portal';
import { createContext, type PropsWithChildren, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open overlay, and returns the function that unregisters it. */
export const OverlayReactContext = createContext<(() => () => void) | null>(null);

/**
 * Hosts sheets, dialogs and progress overlays above `children`, which it hides from screen readers meanwhile.
 * An overlay's content sees only the React contexts that enclose this provider.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayReactContext value={registerOverlay}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayReactContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
