import { useController } from "react-hook-form";
import { View } from "react-native";
import {
  parseAliases,
  validateAliases,
  validateTagName,
} from "../../domain/tags";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";
import { TagColorPicker } from "./TagColorPicker";
import { TagKindPicker } from "./TagKindPicker";
import { useStyles } from "./TagFields.styles";

function PickerField({ control, name, label, Picker }) {
  const styles = useStyles();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <Picker value={value} onChange={onChange} />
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
        Picker={TagKindPicker}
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
