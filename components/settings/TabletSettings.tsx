import { useState } from 'react';

import { AccountScreen } from '@/components/account/AccountScreen';
import { SubscriptionScreen } from '@/components/billing/SubscriptionScreen';
import { SplitPanes } from '@/components/ui/SplitPanes';

import { AccountCard } from './AccountCard';
import { SettingsScreen } from './SettingsScreen';
import { SubscriptionCard } from './SubscriptionCard';

export function TabletSettings() {
  const [pane, setPane] = useState<'account' | 'subscription'>('subscription');
  return (
    <SplitPanes
      list={
        <SettingsScreen>
          <AccountCard isSelected={pane === 'account'} onPress={() => setPane('account')} />
          <SubscriptionCard isSelected={pane === 'subscription'} onPress={() => setPane('subscription')} />
        </SettingsScreen>
      }
      detail={pane === 'account' ? <AccountScreen leading="none" /> : <SubscriptionScreen leading="none" />}
    />
  );
}
