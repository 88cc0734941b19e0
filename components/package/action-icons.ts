import type { LucideIcon } from 'lucide-react-native';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { PackageAction } from '@/services/library/package-actions';

export const ACTION_ICONS: Record<PackageAction, LucideIcon> = {
  sign: PenLine,
  signAs: UsersRound,
  prepare: TextCursorInput,
  editFields: TextCursorInput,
  promoteCopy: CopyCheck,
  requestSignatures: UserRoundPlus,
  verify: ShieldCheck,
  send: Send,
  export: Share,
};
