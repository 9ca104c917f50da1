import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Text } from "./Text";
import { TextInput } from "./TextInput";
import { useStyles } from "./TextField.styles";

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}

/** A labelled input bound to the react-hook-form field `name`, with its error or `hint` below it. */
export function TextField({
  control,
  name,
  rules,
  label,
  hint,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <TextInput
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[
          styles.input,
          inputProps.multiline &&
            !inputProps.submitBehavior &&
            styles.paragraph,
          isFocused && styles.focused,
          error && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error?.message} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}
