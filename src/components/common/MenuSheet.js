import { Row, RowGroup } from "./Row";
import { Sheet } from "./Sheet";

/** A sheet of `items`, each the props of a Row. It closes when one is chosen. */
export function MenuSheet({ items, onClose, children, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <RowGroup>
        {items.map(({ onPress, ...rowProps }) => (
          <Row
            key={rowProps.label}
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
