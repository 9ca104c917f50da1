import { Row } from "./Row";
import { CheckboxMark, RadioMark, SwitchMark } from "./SelectionMarks";
import { Touchable } from "./Touchable";
import { useStyles } from "./SelectionControls.styles";

export function Checkbox({ label, isChecked, onChange, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, style]}
    >
      <CheckboxMark isChecked={isChecked} />
    </Touchable>
  );
}

function SelectionRow({ Mark, isChecked, onChange, ...rowProps }) {
  return (
    <Row
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<Mark isChecked={isChecked} />}
      {...rowProps}
    />
  );
}

export function CheckboxRow(props) {
  return <SelectionRow role="checkbox" Mark={CheckboxMark} {...props} />;
}

export function RadioRow(props) {
  return <SelectionRow role="radio" Mark={RadioMark} {...props} />;
}

export function SwitchRow(props) {
  return <SelectionRow role="switch" Mark={SwitchMark} {...props} />;
}
