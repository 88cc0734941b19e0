import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import CaseUpper from 'lucide-react-native/icons/case-upper';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Signature from 'lucide-react-native/icons/signature';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareChevronDown from 'lucide-react-native/icons/square-chevron-down';
import Type from 'lucide-react-native/icons/type';

import type { FieldType } from '@/core/package/manifest.schema';

export const FIELD_ICONS: Record<FieldType, LucideIcon> = {
  signature: Signature,
  initials: CaseUpper,
  date: Calendar,
  text: Type,
  checkbox: SquareCheck,
  radio: CircleDot,
  dropdown: SquareChevronDown,
};
