import { PhoneSettings } from '@/components/settings/PhoneSettings';
import { TabletSettings } from '@/components/settings/TabletSettings';
import { useIsTablet } from '@/hooks/use-is-tablet';

export default function SettingsRoute() {
  return useIsTablet() ? <TabletSettings /> : <PhoneSettings />;
}
