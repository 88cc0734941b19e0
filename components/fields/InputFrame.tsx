import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { useAnnouncement } from '@/hooks/use-announcement';

interface InputFrameProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** Gives any input the label and error of a `TextField`. */
export function InputFrame({ label, error, children }: InputFrameProps) {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      {label ? (
        <AppText variant="smallStrong" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? <IconText role="alert" icon={CircleAlert} text={error} color="error" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
