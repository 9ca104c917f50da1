import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { formatTime } from "../../domain/dateFormats";
import { toDateString } from "../../domain/dates";
import {
  formatDeadline,
  getDeadlineChoices,
  getDeadlineDate,
  hasDeadlineTime,
  replaceDeadlineDate,
  toTimedDeadline,
} from "../../domain/deadlines";
import { useCalendar } from "../../hooks/useCalendar";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { DateTimePicker } from "../common/DateTimePicker";
import { PillButton } from "../common/PillButton";
import { PillRow } from "../common/PillRow";
import { Row, RowGroup } from "../common/Row";
import { SwitchRow } from "../common/SelectionControls";
import { Sheet } from "../common/Sheet";

const DEFAULT_TIME = "17:00";

/** Calls `onChange` with a deadline string, or with null to clear it, and then closes. */
export function DeadlineSheet({ deadline, onChange, onClose }) {
  const { today, locale } = useCalendar();
  const { isCompact } = useLayout();
  const [draft, setDraft] = useState(deadline ?? today);
  const [pickerMode, setPickerMode] = useState(null);
  const date = getDeadlineDate(draft);

  function submitDeadline(value) {
    onClose();
    onChange(value);
  }

  function togglePicker(mode) {
    setPickerMode(pickerMode === mode ? null : mode);
  }

  function handlePickerChange(value) {
    setDraft(
      pickerMode === "date"
        ? replaceDeadlineDate(draft, toDateString(value))
        : replaceDeadlineDate(toTimedDeadline(value), date),
    );
  }

  function handleTimeSwitch(hasTime) {
    setDraft(hasTime ? `${date}T${DEFAULT_TIME}` : date);
    setPickerMode(hasTime ? "time" : null);
  }

  const footer = (
    <ButtonRow>
      {deadline ? (
        <Button
          variant="secondary"
          label="Clear deadline"
          onPress={() => submitDeadline(null)}
        />
      ) : null}
      <Button label="Set deadline" onPress={() => submitDeadline(draft)} />
    </ButtonRow>
  );

  return (
    <Sheet title="Deadline" footer={footer} onClose={onClose}>
      <PillRow hasTwoColumns={isCompact}>
        {getDeadlineChoices(today).map((choice) => (
          <PillButton
            key={choice.label}
            label={choice.label}
            onPress={() =>
              submitDeadline(replaceDeadlineDate(draft, choice.date))
            }
          />
        ))}
      </PillRow>
      <RowGroup>
        <Row
          icon="calendar"
          label="Date"
          value={formatDeadline(date, today, locale)}
          onPress={() => togglePicker("date")}
        />
        <SwitchRow
          icon="watch"
          label="At a set time"
          isChecked={hasDeadlineTime(draft)}
          onChange={handleTimeSwitch}
        />
        {hasDeadlineTime(draft) && (
          <Row
            icon="clock"
            label="Time"
            value={formatTime(draft, locale)}
            onPress={() => togglePicker("time")}
          />
        )}
      </RowGroup>
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          value={parseISO(draft)}
          onChange={handlePickerChange}
          onClose={() => setPickerMode(null)}
        />
      )}
    </Sheet>
  );
}
