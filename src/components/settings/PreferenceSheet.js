import { useApp, useAppStore } from "../../hooks/useApp";
import { updatePreferences } from "../../store/preferencesStore";
import { RowGroup } from "../common/Row";
import { RadioRow } from "../common/SelectionControls";
import { Sheet } from "../common/Sheet";

/** Sets the preference `name` to one of `options`, each a `value` with the props of a Row. */
export function PreferenceSheet({
  name,
  options,
  title,
  description,
  onClose,
}) {
  const app = useApp();
  const currentValue = useAppStore("preferences", (state) => state[name]);

  async function handleSelect(value) {
    if (await updatePreferences(app, { [name]: value })) onClose();
  }

  return (
    <Sheet title={title} description={description} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={title}>
        {options.map(({ value, ...rowProps }) => (
          <RadioRow
            key={rowProps.label}
            isChecked={value === currentValue}
            onChange={() => handleSelect(value)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
