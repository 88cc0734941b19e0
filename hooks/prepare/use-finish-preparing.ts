import { useRouter } from 'expo-router';
import { useState } from 'react';

import { isSameEmail } from '@/core/email-address';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { findNextSigner } from '@/services/packages/package-status';
import { findLayoutProblem, type LayoutProblem } from '@/services/prepare/layout-problems';

/** Checks the layout, then leads to Sign if the user signs first, and otherwise to Send. */
export function useFinishPreparing(packageId: string, waitUntilSaved: () => Promise<void>) {
  const context = useAccountContext();
  const router = useRouter();
  const [problem, setProblem] = useState<LayoutProblem | null>(null);

  const { run, isPending } = useAsyncAction(async () => {
    await waitUntilSaved();
    const layoutProblem = await findLayoutProblem(context, packageId);
    if (layoutProblem) {
      context.haptics.playFeedback('error');
      setProblem(layoutProblem);
      return;
    }
    const firstSigner = findNextSigner(context.stores.packages.getRecord(packageId));
    const isUserFirst = isSameEmail(firstSigner?.email ?? '', context.getUser().email);
    router.replace(`/packages/${packageId}/${isUserFirst ? 'sign' : 'send'}`);
  });

  return { finishPreparing: run, isPending, problem, dismissProblem: () => setProblem(null) };
}
