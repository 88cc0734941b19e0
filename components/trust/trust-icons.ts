import type { LucideIcon } from 'lucide-react-native';
import Landmark from 'lucide-react-native/icons/landmark';
import Network from 'lucide-react-native/icons/network';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { TrustedCertificateRecord } from '@/types/trusted-certificate.type';

export const TRUST_ROLE_ICONS: Record<TrustedCertificateRecord['role'], LucideIcon> = {
  root: Landmark,
  pinned: UserCheck,
  intermediate: Network,
};
