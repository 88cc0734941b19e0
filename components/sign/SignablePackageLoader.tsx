import { Fragment, type ReactNode, useCallback } from 'react';

import { PackageFallbackScreen } from '@/components/package/PackageFallbackScreen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import type { SignablePackage } from '@/hooks/sign/use-signing-form';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncValue } from '@/hooks/use-async-value';
import { usePackage } from '@/hooks/use-package';
import type { PackageRecord } from '@/types/package.type';

interface SignablePackageLoaderProps extends ScreenHeaderProps {
  packageId: string;
  children: (signablePackage: SignablePackage) => ReactNode;
}

/** Changes when a newer copy is received, or another copy replaces this one. Signing does not change it. */
function getReviewKey({ copyKind, events }: PackageRecord): string {
  return `${copyKind}:${events.filter(({ kind }) => kind === 'received').length}`;
}

/** Renders `children` once the package and its stored draft are loaded. The header props apply until then. */
export function SignablePackageLoader({ packageId, children, ...headerProps }: SignablePackageLoaderProps) {
  const { signingDrafts } = useAccountContext().stores;
  const packageState = usePackage(packageId);
  const draftState = useAsyncValue(
    useCallback(() => signingDrafts.loadRecord(packageId), [signingDrafts, packageId]),
  );

  if (packageState.status !== 'ready')
    return <PackageFallbackScreen leading="close" {...headerProps} state={packageState} />;
  if (draftState.status !== 'ready')
    return <PackageFallbackScreen leading="close" {...headerProps} state={draftState} />;

  const { record, content } = packageState;
  return (
    // Remounting restarts the review from the latest entries, and decides again whose turn it is.
    <Fragment key={getReviewKey(record)}>
      {children({ record, content, storedDraft: signingDrafts.findRecord(packageId) })}
    </Fragment>
  );
}
