import { Switch } from 'react-native';

import { colors } from '../../styles';
import { ListRow } from './ListRow';

const TRACK_COLORS = { false: colors.borderStrong, true: colors.primary };

/** A ListRow that ends in the platform's switch. */
export function SwitchRow({ title, value, onChange, disabled = false, ...rowProps }) {
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.text}
          activeThumbColor={colors.text}
        />
      }
      {...rowProps}
    />
  );
}
