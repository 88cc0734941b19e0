import { signInThroughInbox, TEST_LOGINS } from '@/dev/environment/test-logins';
import { useAppContext } from '@/hooks/use-app-context';

import { ActionRow, PanelSection, type PanelSectionProps } from './PanelControls';

export function TestLoginsSection({ environment, closePanel }: PanelSectionProps) {
  const context = useAppContext();
  return (
    <PanelSection title="Sign in as">
      {TEST_LOGINS.map((login) => (
        <ActionRow
          key={login.email}
          label={login.name}
          detail={login.email}
          onPress={() => signInThroughInbox(context, environment.addresses.inboxUrl, login).then(closePanel)}
        />
      ))}
    </PanelSection>
  );
}
