import { countContents } from "../../domain/backup/contents";
import { formatLongDateTime } from "../../domain/instantFormats";
import { useApp } from "../../hooks/useApp";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { Row, RowGroup } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { describeOmittedRecords } from "./backupMessages";

const CONTENT_ROWS = [
  { countName: "openTaskCount", icon: "circle", label: "Open tasks" },
  { countName: "doneTaskCount", icon: "check-circle", label: "Finished tasks" },
  { countName: "weekCount", icon: "book-open", label: "Weeks in the Log" },
  { countName: "tagCount", icon: "tag", label: "Tags" },
  { countName: "binTaskCount", icon: "trash-2", label: "In the Bin" },
  { countName: "captureCount", icon: "inbox", label: "Captures to sort" },
];

/** Shows what `backup` holds before anything is written. */
export function RestoreSheet({ backup, isRestoring, onRestore, onClose }) {
  const { locale } = useApp().services;
  const counts = countContents(backup);

  return (
    <Sheet
      title="Restore this backup?"
      description={`Made on ${formatLongDateTime(backup.exportedAt, locale)}`}
      onClose={onClose}
      footer={
        <Button
          label={isRestoring ? "Restoring…" : "Restore"}
          isLoading={isRestoring}
          onPress={onRestore}
        />
      }
    >
      {backup.invalidPaths.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          message={describeOmittedRecords(backup.invalidPaths)}
        />
      )}
      <RowGroup>
        {CONTENT_ROWS.map(({ countName, icon, label }) => (
          <Row
            key={countName}
            icon={icon}
            label={label}
            value={counts[countName].toLocaleString()}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondaryText" isCentered>
        Your newer changes stay as they are.
      </Text>
    </Sheet>
  );
}
