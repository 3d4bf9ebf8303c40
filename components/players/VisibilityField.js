import { useController } from 'react-hook-form';

import { Field } from '../forms';
import { Icon, ListRow, RowGroup } from '../ui';

const LABEL = 'Who can see your profile';
const VISIBILITY_OPTIONS = [
  {
    value: 'recruiters',
    label: 'Recruiters only',
    icon: 'shield-lock',
    description: 'Only verified coaches and FirstPick staff see your profile and clips.',
  },
  {
    value: 'public',
    label: 'Public',
    icon: 'earth',
    description: 'Everyone on FirstPick sees your profile, clips and place in the rankings.',
  },
];

export function VisibilityChoice({ value, onChange }) {
  return (
    <RowGroup role="radiogroup" aria-label={LABEL}>
      {VISIBILITY_OPTIONS.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            trailing={
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                color={isSelected ? 'accent' : 'dim'}
              />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </RowGroup>
  );
}

export function VisibilityField({ control }) {
  const { field, fieldState } = useController({
    control,
    name: 'visibility',
    rules: { required: 'Choose who can see your profile.' },
  });

  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <VisibilityChoice value={field.value} onChange={field.onChange} />
    </Field>
  );
}
