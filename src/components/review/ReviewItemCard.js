import { View } from "react-native";
import {
  describeDeferral,
  getReturnDate,
  isDeferred,
} from "../../domain/deferral";
import { describeRecurrenceRule } from "../../domain/recurrence/rule";
import { changesTask } from "../../domain/review";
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
import { TaskChanges } from "./TaskChanges";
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

/** `tags` holds a tag for each of the item's names. */
export function ReviewItemCard({ item, tags, onToggle, onOpen }) {
  const styles = useStyles();
  return (
    <Card testID="review-item" isPadded={false} style={styles.card}>
      <Checkbox
        label={`Include ${item.title}`}
        isChecked={!item.isExcluded}
        onChange={onToggle}
        style={styles.checkbox}
      />
      <Touchable
        accessibilityHint={
          changesTask(item) ? "Shows the task it matches" : "Edits this task"
        }
        onPress={onOpen}
        style={styles.body}
      >
        <View style={styles.summary}>
          <Text
            variant="bodyMedium"
            color={item.isDone || item.isExcluded ? "secondaryText" : "text"}
            isStruck={item.isDone}
          >
            {item.title}
          </Text>
          {changesTask(item) && (
            <TaskChanges item={item} maxLineCount={MAX_DETAIL_LINES} />
          )}
          {!item.isDone && <ItemChips item={item} tags={tags} />}
        </View>
        <Icon size={17} {...TRAILING_ICONS[item.action]} />
      </Touchable>
    </Card>
  );
}
