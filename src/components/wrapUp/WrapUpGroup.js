import { View } from "react-native";
import { isFlagged } from "../../domain/tasks";
import { ZONE_LABELS } from "../../domain/zones";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { IconBadge } from "../common/IconBadge";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./WrapUpGroup.styles";

// The rows of the Wrap-Up's list. Together they draw one card, which a virtualized list cannot wrap.

const COUNT_COLORS = {
  done: { text: "success", background: "successContainer" },
  open: { text: "primary", background: "surfaceVariant" },
  flagged: { text: "highlight", background: "highlightContainer" },
};

export function GroupHeader({ section, onToggle }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact, hasLargeText } = useLayout();
  const { key, label, description, tasks, data, isFirst } = section;
  const { text, background } = COUNT_COLORS[key];
  const isExpanded = data.length > 0;
  return (
    <View style={[styles.cardRow, isFirst && styles.cardTop]}>
      <Touchable
        label={`${tasks.length} ${label}. ${description}`}
        aria-expanded={isExpanded}
        disabled={tasks.length === 0}
        onPress={onToggle}
        style={styles.header}
      >
        <View style={[styles.count, { backgroundColor: colors[background] }]}>
          <Text variant="subtitle" color={text}>
            {tasks.length}
          </Text>
        </View>
        <View style={styles.labels}>
          <Text variant={isCompact ? "captionStrong" : "bodyMedium"}>
            {label}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={hasLargeText ? 4 : 2}
          >
            {description}
          </Text>
        </View>
        {tasks.length > 0 && (
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            size={18}
            color="secondaryText"
          />
        )}
      </Touchable>
    </View>
  );
}

export function GroupTask({ task }) {
  const styles = useStyles();
  const flagLabel =
    isFlagged(task) && `rolled over ${task.rolloverCount} times`;
  const label = [task.title, ZONE_LABELS[task.zone].shortName, flagLabel]
    .filter(Boolean)
    .join(", ");
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.cardRow, styles.task]}
    >
      <IconBadge
        icon={useTheme().zones[task.zone].icon}
        zone={task.zone}
        size={28}
      />
      <Text variant="callout" numberOfLines={2} style={styles.labels}>
        {task.title}
      </Text>
      {isFlagged(task) && (
        <Chip
          icon="rotate-cw"
          label={`${task.rolloverCount}×`}
          tone="highlight"
        />
      )}
    </View>
  );
}

export function GroupFooter({ section }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cardRow,
        styles.footer,
        section.isLast && styles.cardBottom,
      ]}
    >
      {!section.isLast && <View style={styles.divider} />}
    </View>
  );
}
