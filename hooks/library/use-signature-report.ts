import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { yieldToEventLoop } from '@/core/yield-to-event-loop';
import { useAccountContext } from '@/hooks/use-account-context';
import { type AsyncValue, useAsyncValue } from '@/hooks/use-async-value';
import { useRecords } from '@/hooks/use-records';
import { createSignatureReport, type SignatureReport } from '@/services/library/signature-report';

/** Verifies the package on mount, and again after the trusted certificates change. */
export function useSignatureReport(packageId: string): AsyncValue<SignatureReport> {
  const context = useAccountContext();
  const isFocused = useIsFocused();
  const trustedCertificates = useRecords(context.stores.trustedCertificates);
  const [reportCertificates, setReportCertificates] = useState(trustedCertificates);
  const report = useAsyncValue(
    useCallback(async () => {
      // Lets the screen appear first.
      await yieldToEventLoop();
      return createSignatureReport(context, packageId);
    }, [context, packageId]),
  );

  // A bundle imported on another screen is saved one certificate at a time, so verification waits for focus.
  if (isFocused && reportCertificates !== trustedCertificates) {
    setReportCertificates(trustedCertificates);
    report.retry();
  }
  return report;
}
