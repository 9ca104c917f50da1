import { View } from "react-native";
import { ButtonContent } from "./ButtonContent";
import { Touchable } from "./Touchable";
import { useStyles } from "./PillButton.styles";

/** A small outlined button. Its touch target is taller than the visible pill. */
export function PillButton({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  numberOfLines,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.target, style]} {...props}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <ButtonContent
          label={label}
          icon={icon}
          trailingIcon={trailingIcon}
          color={isSelected ? "onPrimary" : "primary"}
          textVariant="captionStrong"
          iconSize={15}
          numberOfLines={numberOfLines}
        />
      </View>
    </Touchable>
  );
}
