import { describeReactivationConflict } from "../../domain/tags";
import { formatCount } from "../../domain/text";
import { useApp } from "../../hooks/useApp";
import { useTags } from "../../hooks/useTags";
import { saveActiveTag } from "../../store/tagActions";
import { Card } from "../common/Card";
import { PillButton } from "../common/PillButton";
import { Row } from "../common/Row";
import { TagDot } from "./TagDot";
import { useStyles } from "./TagRow.styles";

function TagCard({ tag, ...rowProps }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      <Row
        leading={<TagDot color={tag.color} />}
        label={tag.name}
        description={tag.aliases.length > 0 && `Also ${tag.aliases.join(", ")}`}
        {...rowProps}
      />
    </Card>
  );
}

export function ActiveTagRow({ tag, taskCount, onEdit }) {
  return (
    <TagCard
      tag={tag}
      value={taskCount > 0 && formatCount(taskCount, "task")}
      onPress={onEdit}
    />
  );
}

/** Calls `onEdit` if the tag needs a new name or alias before it can be active again. */
export function RetiredTagRow({ tag, onEdit }) {
  const app = useApp();
  const tags = useTags();

  function handleReactivate() {
    if (describeReactivationConflict(tag, tags)) onEdit();
    else saveActiveTag(app, { id: tag.id, name: tag.name });
  }

  return (
    <TagCard
      tag={tag}
      trailing={
        <PillButton
          label="Bring back"
          aria-label={`Bring back ${tag.name}`}
          onPress={handleReactivate}
        />
      }
    />
  );
}
