import { Text as NativeText } from "react-native";
import { splitAtMatches } from "../../domain/search/highlight";
import { Text } from "../common/Text";
import { useStyles } from "./HighlightedText.styles";

/** `text` with the occurrences of the normalized `words` marked. */
export function HighlightedText({ text, words, ...textProps }) {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitAtMatches(text, words).map((segment, index) => (
        <NativeText key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </NativeText>
      ))}
    </Text>
  );
}
