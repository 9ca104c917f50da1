import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { toDateString } from "../../domain/dates";
import { formatAbsoluteDeadline } from "../../domain/deadlines";
import {
  SOMEDAY,
  getEarliestDeferralDate,
  getNextWeekStart,
  isDeferred,
  suggestDeferral,
} from "../../domain/deferral";
import { useCalendar } from "../../hooks/useCalendar";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { DateTimePicker } from "../common/DateTimePicker";
import { Row, RowGroup } from "../common/Row";

function DeferralDateForm({ deferredUntil, onSelect, onCancel }) {
  const calendar = useCalendar();
  const earliestDate = getEarliestDeferralDate(calendar);
  const hasDate =
    deferredUntil && deferredUntil >= earliestDate && deferredUntil !== SOMEDAY;
  const [date, setDate] = useState(hasDate ? deferredUntil : earliestDate);
  const [isPickerOpen, setIsPickerOpen] = useState(true);
  const dateLabel = formatAbsoluteDeadline(date, calendar.locale);

  return (
    <>
      <RowGroup>
        <Row
          icon="calendar"
          label="Date"
          value={dateLabel}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </RowGroup>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={parseISO(date)}
          minimumDate={parseISO(earliestDate)}
          onChange={(value) => setDate(toDateString(value))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <ButtonRow>
        <Button variant="secondary" label="Back" onPress={onCancel} />
        <Button label="Put off" onPress={() => onSelect(date)} />
      </ButtonRow>
    </>
  );
}

/** Calls `onSelect` with the chosen `deferredUntil`, or with null for the Board. */
export function DeferralChoices({ deadline, deferredUntil, onSelect }) {
  const calendar = useCalendar();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const nextWeekStart = getNextWeekStart(calendar);
  const suggestedDate = suggestDeferral(deadline, calendar);
  // After an early Wrap-Up, "Next week" is the title of the Board itself.
  const isOpenWeekUpcoming = calendar.today < calendar.openWeek.startDate;

  const renderDateRow = (icon, label, date) => (
    <Row
      icon={icon}
      label={label}
      value={date !== SOMEDAY && formatAbsoluteDeadline(date, calendar.locale)}
      trailing={null}
      onPress={() => onSelect(date)}
    />
  );

  if (isPickingDate)
    return (
      <DeferralDateForm
        deferredUntil={deferredUntil}
        onSelect={onSelect}
        onCancel={() => setIsPickingDate(false)}
      />
    );
  return (
    <>
      <RowGroup>
        {renderDateRow(
          "arrow-right",
          isOpenWeekUpcoming ? "The week after" : "Next week",
          nextWeekStart,
        )}
        {suggestedDate &&
          renderDateRow("flag", "The week it’s due", suggestedDate)}
        <Row
          icon="calendar"
          label="A date"
          onPress={() => setIsPickingDate(true)}
        />
        {renderDateRow("moon", "Someday", SOMEDAY)}
      </RowGroup>
      {isDeferred({ deadline, deferredUntil }, calendar) && (
        <Button
          variant="secondary"
          icon="grid"
          label="Put on my board now"
          onPress={() => onSelect(null)}
        />
      )}
    </>
  );
}
