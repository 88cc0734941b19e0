import { createContext, type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayLayer } from './OverlayLayer';

interface OverlayEntry {
  isOpen: boolean;
  content: ReactNode;
  onClose?: () => void;
}

interface OverlayHost {
  /** Opens the overlay `id`, or replaces its content. */
  showOverlay: (id: string, content: ReactNode, onClose?: () => void) => void;
  hideOverlay: (id: string) => void;
}

export const OverlayReactContext = createContext<OverlayHost | null>(null);

/**
 * Hosts sheets, dialogs and progress overlays above `children`. Screen readers reach only the topmost layer.
 * An overlay's content sees only the React contexts that enclose this provider.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [entries, setEntries] = useState<ReadonlyMap<string, OverlayEntry>>(new Map());
  const [host] = useState<OverlayHost>(() => ({
    showOverlay: (id, content, onClose) =>
      setEntries((current) => new Map(current).set(id, { isOpen: true, content, onClose })),
    // The last content stays for the fade-out, since its owner may already have cleared its state.
    hideOverlay: (id) =>
      setEntries((current) => new Map(current).set(id, { isOpen: false, content: current.get(id)?.content })),
  }));
  const removeOverlay = useCallback(
    (id: string) => setEntries((current) => new Map([...current].filter(([entryId]) => entryId !== id))),
    [],
  );
  const topmostId = [...entries].findLast(([, entry]) => entry.isOpen)?.[0];

  return (
    <OverlayReactContext value={host}>
      <View aria-hidden={topmostId !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...entries].map(([id, { isOpen, content, onClose }]) => (
        <OverlayLayer
          key={id}
          id={id}
          isOpen={isOpen}
          isTopmost={id === topmostId}
          onClose={onClose}
          onHidden={removeOverlay}
        >
          {content}
        </OverlayLayer>
      ))}
    </OverlayReactContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
