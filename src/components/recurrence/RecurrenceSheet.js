import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { formatAbsoluteDeadline } from "../../domain/deadlines";
import {
  createRecurrenceRule,
  describeRecurrenceRule,
  parseRecurrenceRule,
} from "../../domain/recurrence/rule";
import { getFirstDeadline } from "../../domain/recurrence/schedule";
import { useCalendar } from "../../hooks/useCalendar";
import { useLayout } from "../../hooks/useLayout";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { PillRadioGroup } from "../common/PillRadioGroup";
import { Row, RowGroup } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { MonthDayPicker, WeekdayPicker } from "./DayPickers";

const FREQUENCY_OPTIONS = [
  { value: "daily", label: "Daily" },
  { value: "weekdays", label: "Weekdays" },
  { value: "weekly", label: "Weekly" },
  { value: "monthly", label: "Monthly" },
];
const DAY_PICKERS = { weekly: WeekdayPicker, monthly: MonthDayPicker };
const MIN_DAYS_IN_MONTH = 28;

/** Returns `{ frequency, weekly, monthly }`: the task's rule, with the other days taken from its deadline. */
function createDraft({ recurrenceRule, deadline }, today) {
  const date = parseISO(deadline ?? today);
  const draft = {
    frequency: "weekly",
    weekly: date.getDay(),
    monthly: date.getDate(),
  };
  if (!recurrenceRule) return draft;
  const { frequency, day } = parseRecurrenceRule(recurrenceRule);
  return { ...draft, frequency, [frequency]: day };
}

/** Closes and calls `onChange` with the task fields to set: the rule, and a deadline that fits it. */
export function RecurrenceSheet({ task, onChange, onClose }) {
  const { today, locale } = useCalendar();
  const { isCompact } = useLayout();
  const [draft, setDraft] = useState(() => createDraft(task, today));
  const { frequency } = draft;
  const day = draft[frequency];
  const recurrenceRule = createRecurrenceRule({ frequency, day });
  const deadline = getFirstDeadline(recurrenceRule, task.deadline, today);
  const DayPicker = DAY_PICKERS[frequency];

  function submitChanges(changes) {
    onClose();
    onChange(changes);
  }

  const footer = (
    <ButtonRow>
      {task.recurrenceRule && (
        <Button
          variant="secondary"
          label="Stop repeating"
          onPress={() => submitChanges({ recurrenceRule: null })}
        />
      )}
      <Button
        label="Set repeat"
        onPress={() => submitChanges({ recurrenceRule, deadline })}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title="Repeat"
      description="Finish one and the next appears."
      footer={footer}
      onClose={onClose}
    >
      <PillRadioGroup
        label="How often"
        hasTwoColumns={isCompact}
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={(value) => setDraft({ ...draft, frequency: value })}
      />
      {DayPicker && (
        <DayPicker
          value={day}
          onChange={(value) => setDraft({ ...draft, [frequency]: value })}
        />
      )}
      <RowGroup>
        <Row
          icon="repeat"
          label={describeRecurrenceRule(recurrenceRule)}
          description={
            day > MIN_DAYS_IN_MONTH && "Or the last day of a shorter month"
          }
        />
        <Row
          icon="calendar"
          label="This one is due"
          value={formatAbsoluteDeadline(deadline, locale)}
        />
      </RowGroup>
    </Sheet>
  );
}
