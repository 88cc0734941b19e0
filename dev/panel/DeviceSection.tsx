import { millisecondsInDay } from 'date-fns/constants';
import { useStore } from 'zustand';

import { ChoiceRow, PanelSection, type PanelSectionProps, SwitchRow } from './PanelControls';

/** Reaches the offline warning, the offline limit, the end of the trial, and a certificate's expiry. */
const CLOCK_OFFSETS_DAYS = [0, 5, 8, 31, 1100];

export function DeviceSection({ environment: { settings } }: PanelSectionProps) {
  const state = useStore(settings);
  return (
    <PanelSection title="Device">
      <SwitchRow
        label="Network"
        value={state.isOnline}
        onValueChange={(isOnline) => settings.setState({ isOnline })}
      />
      <SwitchRow
        label="Photo permission"
        value={state.hasPhotoPermission}
        onValueChange={(hasPhotoPermission) => settings.setState({ hasPhotoPermission })}
      />
      <SwitchRow
        label="Mail account"
        value={state.hasMailAccount}
        onValueChange={(hasMailAccount) => settings.setState({ hasMailAccount })}
      />
      <ChoiceRow
        label="Clock offset in days"
        options={CLOCK_OFFSETS_DAYS}
        value={state.clockOffsetMs / millisecondsInDay}
        onValueChange={(dayCount) => settings.setState({ clockOffsetMs: dayCount * millisecondsInDay })}
      />
    </PanelSection>
  );
}
