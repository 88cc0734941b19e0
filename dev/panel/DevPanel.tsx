import { type ComponentType, type PropsWithChildren, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { DevEnvironment } from '@/dev/environment/dev-environment';

import { ApiSection } from './ApiSection';
import { BillingSection } from './BillingSection';
import { CardSection } from './CardSection';
import { DeviceSection } from './DeviceSection';
import { MailInboxSection } from './MailInboxSection';
import { PANEL_COLORS, type PanelSectionProps } from './PanelControls';
import { SampleDocumentsSection } from './SampleDocumentsSection';
import { TestLoginsSection } from './TestLoginsSection';

function PanelContent(props: PanelSectionProps) {
  return (
    <SafeAreaView style={styles.panel}>
      <View style={styles.header}>
        <Text style={styles.title}>Dev panel</Text>
        <Pressable role="button" onPress={props.closePanel}>
          <Text style={styles.close}>Close</Text>
        </Pressable>
      </View>
      <ScrollView contentContainerStyle={styles.sections}>
        <TestLoginsSection {...props} />
        <SampleDocumentsSection {...props} />
        <CardSection {...props} />
        <DeviceSection {...props} />
        <BillingSection {...props} />
        <ApiSection {...props} />
        <MailInboxSection {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Returns the `Wrapper` argument of `registerApp`, which adds a tab at the screen's edge. */
export function createDevPanelWrapper(environment: DevEnvironment): ComponentType<PropsWithChildren> {
  return function DevPanel({ children }) {
    const [isOpen, setIsOpen] = useState(false);
    const closePanel = () => setIsOpen(false);
    return (
      <View style={styles.app}>
        {children}
        <Pressable
          role="button"
          aria-label="Open the dev panel"
          hitSlop={12}
          onPress={() => setIsOpen(true)}
          style={styles.tab}
        >
          <Text style={styles.tabText}>{'D\nE\nV'}</Text>
        </Pressable>
        <Modal visible={isOpen} onRequestClose={closePanel} supportedOrientations={['portrait', 'landscape']}>
          <SafeAreaProvider>
            <PanelContent environment={environment} closePanel={closePanel} />
          </SafeAreaProvider>
        </Modal>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  tab: {
    backgroundColor: PANEL_COLORS.surface,
    borderBottomLeftRadius: 6,
    borderTopLeftRadius: 6,
    paddingVertical: 8,
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 16,
  },
  tabText: { color: PANEL_COLORS.action, fontSize: 10, fontWeight: '700', textAlign: 'center' },
  panel: { backgroundColor: PANEL_COLORS.background, flex: 1 },
  header: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between', paddingLeft: 24 },
  title: { color: PANEL_COLORS.text, fontSize: 18, fontWeight: '700' },
  close: { color: PANEL_COLORS.action, fontSize: 16, paddingHorizontal: 24, paddingVertical: 16 },
  sections: { alignSelf: 'center', gap: 12, maxWidth: 640, padding: 16, paddingTop: 0, width: '100%' },
});
