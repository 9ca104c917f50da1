import { View } from "react-native";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";
import { MAX_CAPTURE_LENGTH } from "../../domain/limits";
import { useApp, useAppStore } from "../../hooks/useApp";
import { useTheme } from "../../hooks/useTheme";
import { updateDraft } from "../../store/draftActions";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { TextInput } from "../common/TextInput";
import { useStyles } from "./DraftInput.styles";

const DOT_SPACING = 28;
const TEXT_PLACEHOLDER =
  "Type or paste everything on your mind, like “tax filing due Friday”. Put a * on what’s urgent.";
const PHOTO_PLACEHOLDER =
  "Add anything that isn’t on the page, or just tap Sort.";

function DottedPaper() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.paper}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id="dots"
            width={DOT_SPACING}
            height={DOT_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={11} cy={15} r={1} fill={colors.outline} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dots)" />
      </Svg>
    </View>
  );
}

/** The page that holds the draft's text. `children` go at its bottom. */
export function DraftInput({ ref, isReadOnly, onEdit, children }) {
  const styles = useStyles();
  const app = useApp();
  const { text, photoIds } = useAppStore("capture", (state) => state.draft);
  const placeholder =
    photoIds.length > 0 ? PHOTO_PLACEHOLDER : TEXT_PLACEHOLDER;

  function handleChangeText(value) {
    updateDraft(app, { text: value });
    onEdit();
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <DottedPaper />
      <TextInput
        ref={ref}
        multiline
        label="Brain dump"
        placeholder={isReadOnly ? "Your words will appear here." : placeholder}
        readOnly={isReadOnly}
        value={text}
        onChangeText={handleChangeText}
        style={styles.input}
      />
      {text.length > 0.9 * MAX_CAPTURE_LENGTH && (
        <Text
          variant="caption"
          color={text.length > MAX_CAPTURE_LENGTH ? "danger" : "secondaryText"}
          style={styles.counter}
        >
          {text.length.toLocaleString()} of{" "}
          {MAX_CAPTURE_LENGTH.toLocaleString()} characters
        </Text>
      )}
      {children}
    </Card>
  );
}
