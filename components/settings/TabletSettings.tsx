import { useState } from 'react';

import { AccountScreen } from '@/components/account/AccountScreen';
import { AppearanceScreen } from '@/components/appearance/AppearanceScreen';
import { SubscriptionScreen } from '@/components/billing/SubscriptionScreen';
import { TrustedRootsScreen } from '@/components/trust/TrustedRootsScreen';
import { Card } from '@/components/ui/Card';
import { SplitPanes } from '@/components/ui/SplitPanes';

import { AccountCard } from './AccountCard';
import { AppearanceRow, TrustedRootsRow } from './PreferenceRows';
import { SettingsScreen } from './SettingsScreen';
import { SubscriptionCard } from './SubscriptionCard';

const PANES = {
  account: AccountScreen,
  subscription: SubscriptionScreen,
  appearance: AppearanceScreen,
  trustedRoots: TrustedRootsScreen,
};

export function TabletSettings() {
  const [pane, setPane] = useState<keyof typeof PANES>('subscription');
  const Pane = PANES[pane];

  const list = (
    <SettingsScreen
      accountSection={
        <>
          <AccountCard isSelected={pane === 'account'} onPress={() => setPane('account')} />
          <SubscriptionCard isSelected={pane === 'subscription'} onPress={() => setPane('subscription')} />
        </>
      }
      signingSection={
        <>
          <Card variant="rows" isSelected={pane === 'appearance'}>
            <AppearanceRow onPress={() => setPane('appearance')} />
          </Card>
          <Card variant="rows" isSelected={pane === 'trustedRoots'}>
            <TrustedRootsRow onPress={() => setPane('trustedRoots')} />
          </Card>
        </>
      }
    />
  );
  return <SplitPanes primary={list} detail={<Pane leading="none" />} />;
}
