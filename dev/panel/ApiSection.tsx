import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { type ApiFault, getApiFault, setApiFault } from '@/dev/fake-api/fault-client';
import { useAppContext } from '@/hooks/use-app-context';
import { signOut } from '@/services/session/account';

import { ChoiceRow, PanelSection, type PanelSectionProps, SwitchRow } from './PanelControls';

const NO_FAULT_LABEL = 'None';

const FAULTS_BY_LABEL = new Map<string, ApiFault>([
  [NO_FAULT_LABEL, { mode: 'none' }],
  ['Delay 5 s', { mode: 'delay', delayMs: 5_000 }],
  ['Delay 20 s', { mode: 'delay', delayMs: 20_000 }],
  ['Drop requests', { mode: 'dropRequest' }],
  ['Drop send responses', { pathSuffix: '/send', mode: 'dropResponse' }],
  ['Refuse 401', { mode: 'refuse', code: 'unauthorized' }],
  ['Refuse 402', { mode: 'refuse', code: 'subscriptionExpired' }],
  ['Refuse 413', { mode: 'refuse', code: 'storageQuotaExceeded' }],
  ['Refuse 503', { mode: 'refuse', code: 'serviceUnavailable' }],
]);

async function readFaultLabel(fakeApiUrl: string): Promise<string> {
  const currentJson = JSON.stringify(await getApiFault(fakeApiUrl));
  return [...FAULTS_BY_LABEL].find(([, fault]) => JSON.stringify(fault) === currentJson)?.[0] ?? '';
}

function FaultRow({ fakeApiUrl }: { fakeApiUrl: string }) {
  const [selectedLabel, setSelectedLabel] = useState(NO_FAULT_LABEL);
  useEffect(() => void readFaultLabel(fakeApiUrl).then(setSelectedLabel), [fakeApiUrl]);

  async function selectFault(label: string): Promise<void> {
    await setApiFault(fakeApiUrl, FAULTS_BY_LABEL.get(label) ?? { mode: 'none' });
    setSelectedLabel(label);
  }

  return (
    <ChoiceRow
      label="Fault"
      options={[...FAULTS_BY_LABEL.keys()]}
      value={selectedLabel}
      onValueChange={(label) => void selectFault(label)}
    />
  );
}

export function ApiSection({ environment: { addresses, settings } }: PanelSectionProps) {
  const context = useAppContext();
  const usesFakeApi = useStore(settings, (state) => state.usesFakeApi);
  if (!addresses.fakeApiUrl) return null;

  return (
    <PanelSection title="API">
      <SwitchRow
        label="Fake API"
        detail="Can delay, drop or refuse. It has its own accounts, so switching signs out."
        value={usesFakeApi}
        onValueChange={(value) => void signOut(context).then(() => settings.setState({ usesFakeApi: value }))}
      />
      {usesFakeApi && <FaultRow fakeApiUrl={addresses.fakeApiUrl} />}
    </PanelSection>
  );
}
