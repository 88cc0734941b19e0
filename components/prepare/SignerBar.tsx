import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { getSignerColor } from '@/constants/colors';
import { ICON_SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { useSignerLabel } from '@/hooks/prepare/use-signer-label';

import { AddSignerButton } from './AddSignerButton';
import { OrderConflictBanner } from './OrderConflictBanner';
import { SignerList } from './SignerList';

/** The phone's row of signers. The selected one gets new fields. */
export function SignerBar({ editor }: { editor: PrepareEditor }) {
  const { t } = useTranslation();
  const getSignerLabel = useSignerLabel();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const { signers } = editor;

  function revealAddedSigner() {
    if (editor.activeSigner.order === signers.length) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label={t('prepare.signers.title')}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealAddedSigner}
        contentContainerStyle={styles.chips}
      >
        {signers.map(({ id, shortName, email, order }) => (
          <Chip
            key={id}
            label={`${order} ${getSignerLabel({ name: shortName, email })}`}
            dotColor={getSignerColor(order)}
            isSelected={id === editor.activeSigner.id}
            onPress={() => editor.selectSigner(id)}
          />
        ))}
      </ScrollView>
      <AddSignerButton editor={editor} isIconOnly={signers.length > 1} />
      <IconButton
        icon={ListOrdered}
        iconSize={ICON_SIZES.md}
        color="primary"
        label={t('prepare.signers.manage')}
        onPress={() => setIsListOpen(true)}
      />
      <Sheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t('prepare.signers.title')}
        hasContentGestures
      >
        <AppText color="textSecondary">{t('prepare.signers.orderHint')}</AppText>
        <SignerList editor={editor} hasEmails />
        <OrderConflictBanner editor={editor} />
        <AddSignerButton editor={editor} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  chips: { gap: 6, paddingLeft: SPACING.md },
});
