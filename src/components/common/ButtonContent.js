import { maxFontScales } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useStyles } from "./ButtonContent.styles";

/** A button's label between its two optional icons. */
export function ButtonContent({
  label,
  icon,
  trailingIcon,
  color,
  textVariant,
  iconSize,
  numberOfLines,
}) {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={textVariant}
        maxFontSizeMultiplier={maxFontScales.control}
        color={color}
        isCentered
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={color} />
      )}
    </>
  );
}
