import { memo } from "react";
import { View } from "react-native";
import { formatMinutes } from "../../domain/dateFormats";
import { useIncrementalList } from "../../hooks/useIncrementalList";
import { IconBadge } from "../common/IconBadge";
import { RowGroup } from "../common/Row";
import { Text } from "../common/Text";
import { useStyles } from "./RevisionDiff.styles";

const STATUS_MARKS = {
  new: { label: "New", icon: "plus", tone: "success" },
  changed: { label: "Changed", icon: "edit-2", tone: "warning" },
  removed: { label: "Removed", icon: "minus", tone: "danger" },
  kept: { label: "Kept", icon: "arrow-right" },
  done: { label: "Done", icon: "check" },
};

/** Returns "2 new · 1 removed · 1 kept · 2 done". */
export function summarizeDiff(rows) {
  return Object.keys(STATUS_MARKS)
    .flatMap((status) => {
      const rowCount = rows.filter((row) => row.status === status).length;
      return rowCount > 0 ? [`${rowCount} ${status}`] : [];
    })
    .join(" · ");
}

function describeEstimate({ step, minutes }) {
  if (!minutes) return "";
  const hasChanged = Boolean(step?.minutes) && step.minutes !== minutes;
  const previous = hasChanged ? `, was ${formatMinutes(step.minutes)}` : "";
  return ` · ${formatMinutes(minutes)}${previous}`;
}

const DiffRow = memo(function DiffRow({ row }) {
  const styles = useStyles();
  const { status, step, text } = row;
  const { label, icon, tone } = STATUS_MARKS[status];
  const isMuted = status === "done" || status === "removed";
  return (
    <View accessible testID="diff-row" style={styles.row}>
      <IconBadge icon={icon} tone={tone} size={32} />
      <View style={styles.texts}>
        <Text
          color={isMuted ? "secondaryText" : "text"}
          isStruck={status === "removed"}
        >
          {text}
        </Text>
        {status === "changed" && step.text !== text && (
          <Text variant="caption" color="secondaryText">
            Was “{step.text}”
          </Text>
        )}
        <Text variant="caption" color={tone ?? "secondaryText"}>
          {label}
          {describeEstimate(row)}
        </Text>
      </View>
    </View>
  );
});

const getRowKey = (row) => row.step?.id ?? row.order;

/** `rows` is a stable result of `buildRevisionDiff`. */
export function RevisionDiff({ rows }) {
  const renderedRows = useIncrementalList(rows, getRowKey);
  return (
    <RowGroup>
      {renderedRows.map((row) => (
        <DiffRow key={getRowKey(row)} row={row} />
      ))}
    </RowGroup>
  );
}
