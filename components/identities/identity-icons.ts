import type { LucideIcon } from 'lucide-react-native';
import FileKey from 'lucide-react-native/icons/file-key';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { IdentityRecord } from '@/types/identity.type';

export const IDENTITY_ICONS: Record<IdentityRecord['type'], LucideIcon> = {
  card: IdCard,
  caIssued: FileKey,
  selfSigned: KeyRound,
};
