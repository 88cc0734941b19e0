import { useStore } from 'zustand';

import { BILLING_FAULTS } from '@/dev/fakes/fake-billing';
import { ENTITLEMENTS } from '@/types/billing.type';

import { ChoiceRow, PanelSection, type PanelSectionProps, SwitchRow } from './PanelControls';

export function BillingSection({ environment: { settings } }: PanelSectionProps) {
  const state = useStore(settings);
  return (
    <PanelSection title="Billing">
      <SwitchRow
        label="Fake billing"
        detail="Off places orders on the server. Restore in Settings picks up a change."
        value={state.usesFakeBilling}
        onValueChange={(usesFakeBilling) => settings.setState({ usesFakeBilling })}
      />
      {state.usesFakeBilling && (
        <>
          <ChoiceRow
            label="Entitlement"
            options={ENTITLEMENTS}
            value={state.billingEntitlement}
            onValueChange={(billingEntitlement) =>
              settings.setState({ billingEntitlement, billingPendingOrder: null })
            }
          />
          <ChoiceRow
            label="Billing fault"
            options={BILLING_FAULTS}
            value={state.billingFault}
            onValueChange={(billingFault) => settings.setState({ billingFault })}
          />
        </>
      )}
    </PanelSection>
  );
}
