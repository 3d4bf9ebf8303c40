import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/**
 * A menu of `actions` (`{ label, description, icon, destructive, disabled, onPress }`), of which
 * falsy entries are skipped. `children` go above them.
 */
export function ActionSheet({ actions, onClose, children, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <RowGroup>
        {actions.filter(Boolean).map(({ label, description, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
