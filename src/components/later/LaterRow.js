import { useState } from "react";
import {
  describeDeferral,
  getReturnDate,
  isDeferred,
} from "../../domain/deferral";
import { useCalendar } from "../../hooks/useCalendar";
import { Row } from "../common/Row";
import { DeferSheet } from "./DeferSheet";

export function LaterRow({ task }) {
  const calendar = useCalendar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const value = isDeferred(task, calendar)
    ? describeDeferral(getReturnDate(task, calendar.weekStartsOn), calendar)
    : "Not put off";

  return (
    <>
      <Row
        icon="moon"
        label="Later"
        value={value}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeferSheet task={task} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
