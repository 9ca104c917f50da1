import { View } from "react-native";
import {
  describeDeferral,
  getReturnDate,
  isDeferred,
} from "../../domain/deferral";
import { describeRecurrenceRule } from "../../domain/recurrence/rule";
import { changesTask, describeTaskChanges } from "../../domain/review";
import { findActiveTagByName } from "../../domain/tags";
import { formatCount } from "../../domain/text";
import { useCalendar } from "../../hooks/useCalendar";
import { Card } from "../common/Card";
import { Chip, ChipRow, TagChip, ZoneChip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { Checkbox } from "../common/SelectionControls";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { DeadlineChip } from "../task/DeadlineChip";
import { useStyles } from "./ReviewItemCard.styles";

const MAX_DETAIL_LINES = 6;
const TRAILING_ICONS = {
  add: { name: "edit-2", color: "secondaryText" },
  addWin: { name: "award", color: "success" },
  complete: { name: "award", color: "success" },
  update: { name: "refresh-cw", color: "secondaryText" },
};

function NewTaskChips({ item, tags }) {
  return (
    <>
      {item.steps.length > 0 && (
        <Chip icon="list" label={formatCount(item.steps.length, "step")} />
      )}
      {Boolean(item.note) && <Chip icon="bookmark" label="Note" />}
      {item.tagNames.map((name) => (
        <TagChip key={name} tag={findActiveTagByName(tags, name)} />
      ))}
    </>
  );
}

/** Says what the item changes in its matched task, with the text that it appends. */
function TaskChanges({ item }) {
  const newTexts = [...item.steps.map((step) => step.text), item.note].filter(
    Boolean,
  );
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {describeTaskChanges(item)}
      </Text>
      {newTexts.length > 0 && (
        <Text variant="caption" numberOfLines={MAX_DETAIL_LINES}>
          {newTexts.map((text) => `+ ${text}`).join("\n")}
        </Text>
      )}
    </>
  );
}

function ItemChips({ item, tags }) {
  const calendar = useCalendar();
  return (
    <ChipRow>
      <ZoneChip zone={item.zone} />
      {item.deadline && <DeadlineChip deadline={item.deadline} />}
      {item.recurrenceRule && (
        <Chip
          icon="repeat"
          label={describeRecurrenceRule(item.recurrenceRule)}
        />
      )}
      {isDeferred(item, calendar) && (
        <Chip
          icon="moon"
          label={describeDeferral(
            getReturnDate(item, calendar.weekStartsOn),
            calendar,
          )}
        />
      )}
      {!changesTask(item) && <NewTaskChips item={item} tags={tags} />}
    </ChipRow>
  );
}

/** `tags` holds a tag for each of the item's names. An item that matches a task is not editable. */
export function ReviewItemCard({ item, tags, onToggle, onEdit }) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.summary}>
        <Text
          variant="bodyMedium"
          color={item.isDone || item.isExcluded ? "secondaryText" : "text"}
          isStruck={item.isDone}
        >
          {item.title}
        </Text>
        {changesTask(item) && <TaskChanges item={item} />}
        {!item.isDone && <ItemChips item={item} tags={tags} />}
      </View>
      <Icon size={17} {...TRAILING_ICONS[item.action]} />
    </>
  );

  return (
    <Card testID="review-item" isPadded={false} style={styles.card}>
      <Checkbox
        label={`Include ${item.title}`}
        isChecked={!item.isExcluded}
        onChange={onToggle}
        style={styles.checkbox}
      />
      {changesTask(item) ? (
        <View style={styles.body}>{content}</View>
      ) : (
        <Touchable
          accessibilityHint="Edits this task"
          onPress={onEdit}
          style={styles.body}
        >
          {content}
        </Touchable>
      )}
    </Card>
  );
}
