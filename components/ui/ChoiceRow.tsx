import { ChoiceIndicator } from './ChoiceIndicator';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'aria-checked'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, ...rowProps }: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailing={<ChoiceIndicator kind={role} isChecked={isChecked} />}
    />
  );
}
