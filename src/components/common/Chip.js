import { View } from "react-native";
import { ZONE_LABELS } from "../../domain/zones";
import { useTheme } from "../../hooks/useTheme";
import { maxFontScales } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useStyles } from "./Chip.styles";

function ChipFrame({ label, textColor, backgroundColor, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.chip,
        backgroundColor ? { backgroundColor } : styles.plainChip,
      ]}
    >
      {children}
      <Text
        variant="chip"
        maxFontSizeMultiplier={maxFontScales.control}
        numberOfLines={1}
        style={[styles.label, { color: textColor }]}
      >
        {label}
      </Text>
    </View>
  );
}

/** `tone` is "plain", "highlight", "danger", "warning" or "success". */
export function Chip({ label, icon, tone = "plain" }) {
  const { colors } = useTheme();
  const textColor = colors[tone] ?? colors.secondaryText;
  return (
    <ChipFrame
      label={label}
      textColor={textColor}
      backgroundColor={colors[`${tone}Container`]}
    >
      {icon && <Icon name={icon} size={12} color={textColor} />}
    </ChipFrame>
  );
}

/** The tag's color fills only the dot, so the name is readable in any color. */
export function TagChip({ tag }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ChipFrame
      label={tag.name}
      textColor={colors.secondaryText}
      backgroundColor={colors.surfaceVariant}
    >
      <View
        testID="tag-color"
        style={[styles.dot, { backgroundColor: tag.color }]}
      />
    </ChipFrame>
  );
}

export function ZoneChip({ zone }) {
  const { icon, text, container } = useTheme().zones[zone];
  return (
    <ChipFrame
      label={ZONE_LABELS[zone].shortName}
      textColor={text}
      backgroundColor={container}
    >
      <Icon name={icon} size={12} color={text} />
    </ChipFrame>
  );
}

export function ChipRow({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.row, style]}>{children}</View>;
}
