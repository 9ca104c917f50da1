import { PillButton } from "./PillButton";
import { PillRow } from "./PillRow";

/** A choice of one of `options`, each `{ value, label }`. */
export function PillRadioGroup({
  label,
  options,
  value,
  onChange,
  ...rowProps
}) {
  return (
    <PillRow role="radiogroup" aria-label={label} {...rowProps}>
      {options.map((option) => (
        <PillButton
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}
