import { useErrorText } from '@/hooks/use-error-text';

import { Banner } from './Banner';

/** Shows a thrown value in the user's words, and nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  const getErrorText = useErrorText();
  return error ? <Banner tone="error" {...getErrorText(error)} /> : null;
}
