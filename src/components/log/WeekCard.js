import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatDateRange } from "../../domain/dateFormats";
import { describeWeekMix } from "../../domain/weeks/log";
import { describeZoneCounts } from "../../domain/weeks/statistics";
import { ZONES } from "../../domain/zones";
import { useApp } from "../../hooks/useApp";
import { useTheme } from "../../hooks/useTheme";
import { maxFontScales } from "../../theme";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./WeekCard.styles";

function ZoneMixBar({ zoneCounts }) {
  const styles = useStyles();
  const { zones } = useTheme();
  return (
    <View style={styles.bar}>
      {ZONES.filter((zone) => zoneCounts[zone] > 0).map((zone) => (
        <View
          key={zone}
          style={{ flex: zoneCounts[zone], backgroundColor: zones[zone].fill }}
        />
      ))}
    </View>
  );
}

/** `labelParts` follow the week's dates in the accessibility label. */
function WeekCardFrame({
  week,
  description,
  labelParts,
  trailing,
  onPress,
  children,
}) {
  const styles = useStyles();
  const dates = formatDateRange(week, useApp().services.locale);
  return (
    <Touchable
      testID="week-card"
      label={[dates, ...labelParts].filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.labels}>
            <Text variant="bodyMedium">{dates}</Text>
            <Text variant="caption" color="secondaryText" numberOfLines={3}>
              {description}
            </Text>
          </View>
          {trailing}
        </View>
        {children}
      </Card>
    </Touchable>
  );
}

export function WeekCard({ week }) {
  const navigation = useNavigation();
  const description = describeWeekMix(week);
  return (
    <WeekCardFrame
      week={week}
      description={description}
      labelParts={[
        `${week.doneCount} done`,
        describeZoneCounts(week.zoneCounts),
        description,
      ]}
      trailing={
        <>
          <Text variant="heading">{week.doneCount}</Text>
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={maxFontScales.header}
          >
            done
          </Text>
        </>
      }
      onPress={() => navigation.navigate("ClosedWeek", { weekId: week.id })}
    >
      {week.doneCount > 0 && <ZoneMixBar zoneCounts={week.zoneCounts} />}
    </WeekCardFrame>
  );
}

export function LockedWeekCard({ week }) {
  const navigation = useNavigation();
  return (
    <WeekCardFrame
      week={week}
      description="Kept safe. Open it with Premium."
      labelParts={["locked"]}
      trailing={<Icon name="lock" size={18} color="secondaryText" />}
      onPress={() => navigation.navigate("Paywall", { feature: "archive" })}
    />
  );
}
