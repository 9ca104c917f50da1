import { useState } from "react";
import { Row } from "../../src/components/common/Row";
import { Spinner } from "../../src/components/common/Spinner";
import { useApp, useAppStore } from "../../src/hooks/useApp";
import { loadSampleAccount } from "../sampleAccount";

const selectIsEmpty = ({ tasksById, tagsById, lastClosedWeek }) =>
  tasksById.size === 0 && tagsById.size === 0 && !lastClosedWeek;

export function SampleDataRow({ onLoad }) {
  const app = useApp();
  const isEmpty = useAppStore("board", selectIsEmpty);
  const [isLoading, setIsLoading] = useState(false);

  async function handlePress() {
    setIsLoading(true);
    await loadSampleAccount(app);
    onLoad();
  }

  return (
    <Row
      icon="database"
      label="Load sample data"
      description={
        isEmpty || isLoading
          ? "A full Board and Log"
          : "Use “Delete all data” first"
      }
      isDisabled={!isEmpty || isLoading}
      trailing={isLoading ? <Spinner /> : undefined}
      onPress={handlePress}
    />
  );
}
