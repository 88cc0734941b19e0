import { useStore } from 'zustand';

import { CARD_PROFILE_NAMES, TEST_PAIRING_CODE, TEST_PIN } from '@/dev/fakes/card/card-profiles';

import {
  ActionRow,
  ChoiceRow,
  PanelSection,
  type PanelSectionProps,
  SwitchRow,
  TextRow,
} from './PanelControls';

const SWITCHES = [
  { settingName: 'isReaderAttached', label: 'Reader attached' },
  { settingName: 'hasUsbPermission', label: 'USB permission' },
  { settingName: 'isCardInserted', label: 'Card inserted' },
  { settingName: 'isCardInNfcField', label: 'Card held to the phone' },
  { settingName: 'isCardPaused', label: 'Pause the card’s responses' },
] as const;
const NFC_STATES = ['on', 'off', 'absent'] as const;

export function CardSection({ environment: { settings, cardSimulator }, closePanel }: PanelSectionProps) {
  const state = useStore(settings);
  const { profile, pinState } = cardSimulator.getCard();
  return (
    <PanelSection title="Simulated smart card">
      <TextRow label={profile.description} detail={`PIN ${TEST_PIN} · pairing code ${TEST_PAIRING_CODE}`} />
      <ChoiceRow
        label="Card"
        options={CARD_PROFILE_NAMES}
        value={state.cardProfileName}
        onValueChange={(cardProfileName) => settings.setState({ cardProfileName })}
      />
      {SWITCHES.map(({ settingName, label }) => (
        <SwitchRow
          key={settingName}
          label={label}
          value={state[settingName]}
          onValueChange={(value) => settings.setState({ [settingName]: value })}
        />
      ))}
      <ChoiceRow
        label="NFC"
        options={NFC_STATES}
        value={state.nfcState}
        onValueChange={(nfcState) => settings.setState({ nfcState })}
      />
      <ActionRow
        label="Reset the card"
        detail={`${pinState.retryCount} PIN attempts left, ${pinState.attempts.length} made`}
        onPress={() => {
          cardSimulator.resetCard();
          closePanel();
        }}
      />
    </PanelSection>
  );
}
