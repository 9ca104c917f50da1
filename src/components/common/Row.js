import { Children, Fragment } from "react";
import { View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useStyles } from "./Row.styles";

/** A card of rows with dividers between them. */
export function RowGroup({ children, ...props }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.group} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** A list row. With `onPress` it is a button, and ends in a chevron unless `trailing` is given. */
export function Row({
  icon,
  leading,
  label,
  description,
  value,
  valueColor = "secondaryText",
  trailing,
  isDestructive = false,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const valueText = Boolean(value) && (
    <Text
      variant="callout"
      color={valueColor}
      style={!hasLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon ? (
        <Icon name={icon} size={18} color={isDestructive ? "danger" : "text"} />
      ) : (
        leading
      )}
      <View style={styles.labels}>
        <Text color={isDestructive ? "danger" : "text"}>{label}</Text>
        {hasLargeText && valueText}
        {Boolean(description) && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {!hasLargeText && valueText}
      {onPress && trailing === undefined ? (
        <Icon name="chevron-right" size={18} color="secondaryText" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress)
    return (
      <View accessible={!trailing} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      label={[label, value, description].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}
