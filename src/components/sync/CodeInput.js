import { useState } from "react";
import { View } from "react-native";
import { CODE_LENGTH, extractCode } from "../../domain/signIn";
import { Text } from "../common/Text";
import { TextInput } from "../common/TextInput";
import { useStyles } from "./CodeInput.styles";

/** Shows one cell per digit under a single input, so that paste and autofill fill the whole code. */
export function CodeInput({ code, isInvalid, onChange }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === code.length && styles.focusedCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="subtitle">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        label="6-digit code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.input}
      />
    </View>
  );
}
