import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { IconText } from '@/components/ui/IconText';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZES } from '@/constants/sizes';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface LinkRowProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A compact button that continues a list of `LabelValueRow`. */
export function LinkRow({ icon, label, onPress }: LinkRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconText icon={icon} text={label} variant="bodyStrong" color="primary" style={styles.label} />
      <ChevronRight size={ICON_SIZES.md} color={colors.controlBorder} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.neutralTint },
  label: { flex: 1 },
}));
