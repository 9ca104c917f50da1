import { useController } from "react-hook-form";
import { View } from "react-native";
import {
  TAG_KINDS,
  parseAliases,
  validateAliases,
  validateTagName,
} from "../../domain/tags";
import { PillRadioGroup } from "../common/PillRadioGroup";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";
import { TagColorPicker } from "./TagColorPicker";
import { useStyles } from "./TagFields.styles";

const KIND_OPTIONS = TAG_KINDS.map(({ kind, label }) => ({
  value: kind,
  label,
}));

function PickerField({ control, name, label, Picker, ...pickerProps }) {
  const styles = useStyles();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <Picker
        label={label}
        value={value}
        onChange={onChange}
        {...pickerProps}
      />
    </View>
  );
}

/** The fields `name`, `aliasText`, `kind` and `color`, validated against `otherTags`. */
export function TagFields({ control, otherTags, autoFocus }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        rules={{ validate: (name) => validateTagName(name, otherTags) }}
        label="Name"
        placeholder="A project, role or deliverable"
        returnKeyType="done"
        autoFocus={autoFocus}
      />
      <TextField
        control={control}
        name="aliasText"
        rules={{
          validate: (text) => validateAliases(parseAliases(text), otherTags),
        }}
        label="Also written as"
        placeholder="Separate with commas"
        hint="A brain dump line with any of these names gets this tag."
        autoCapitalize="none"
        returnKeyType="done"
      />
      <PickerField
        control={control}
        name="kind"
        label="Kind"
        Picker={PillRadioGroup}
        options={KIND_OPTIONS}
      />
      <PickerField
        control={control}
        name="color"
        label="Color"
        Picker={TagColorPicker}
      />
    </>
  );
}
