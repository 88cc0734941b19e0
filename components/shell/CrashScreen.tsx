import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { useAppContext } from '@/hooks/use-app-context';
import { createThemedStyles } from '@/hooks/use-theme';

/** Reports a failure that leaves no screen to show. It needs no navigator. */
export function CrashScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { crashReporter } = useAppContext();
  const styles = useStyles();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="auto" />
      <ErrorState error={error} onRetry={onRetry} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
