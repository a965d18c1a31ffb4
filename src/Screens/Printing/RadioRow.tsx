import type {ReactNode} from 'react';
import {Icon, SettingsRow, Touchable} from '../../Components';
import type {IconName} from '../../Components';

interface Props {
  label: string;
  hint: string;
  icon?: IconName;
  selected: boolean;
  onPress(): void;
}

export const RadioRow = ({selected, onPress, ...row}: Props): ReactNode => (
  <Touchable
    role="radio"
    aria-label={row.label}
    aria-checked={selected}
    accessibilityHint={row.hint}
    onPress={onPress}>
    <SettingsRow
      {...row}
      trailing={
        <Icon
          name={selected ? 'radiobox-marked' : 'radiobox-blank'}
          color={selected ? 'primary' : 'fieldBorder'}
        />
      }
    />
  </Touchable>
);
