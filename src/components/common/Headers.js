import { View } from "react-native";
import { maxFontScales } from "../../theme";
import { BackButton } from "./BackButton";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useStyles } from "./Headers.styles";

/** A large title under a small `overline`. `children` are the buttons on the right. */
export function TitleHeader({ overline, title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          variant="label"
          color="secondaryText"
          maxFontSizeMultiplier={maxFontScales.header}
        >
          {overline}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** A Back button, or with `isModal` a Close button, a centered title and one button as `children`. */
export function NavigationHeader({ title, isModal = false, children }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <BackButton isModal={isModal} />
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="bodyMedium"
            maxFontSizeMultiplier={maxFontScales.header}
            isCentered
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

export function SectionLabel({ icon, color = "secondaryText", children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text role="heading" variant="label" color={color} style={styles.titles}>
        {children}
      </Text>
    </View>
  );
}
