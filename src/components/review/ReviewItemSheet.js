import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { formatDeadline } from "../../domain/deadlines";
import { describeDeferral } from "../../domain/deferral";
import { describeRecurrenceRule } from "../../domain/recurrence/rule";
import { validateTitle } from "../../domain/taskValidation";
import { collapseWhitespace } from "../../domain/text";
import { useCalendar } from "../../hooks/useCalendar";
import { Button } from "../common/Button";
import { Row, RowGroup } from "../common/Row";
import { SwitchRow } from "../common/SelectionControls";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";
import { LaterSheet } from "../later/LaterSheet";
import { DeadlineSheet } from "../task/DeadlineSheet";
import { TagPickerSheet } from "../task/TagPickerSheet";
import { ZonePicker } from "../task/ZonePicker";

const EDITABLE_FIELDS = [
  "title",
  "zone",
  "deadline",
  "tagNames",
  "deferredUntil",
  "recurrenceRule",
];

/** Calls `onSave` with the changed fields when it closes. `proposedTagNames` are the review's new tags. */
export function ReviewItemSheet({ item, proposedTagNames, onSave }) {
  const calendar = useCalendar();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: item,
    mode: "onChange",
  });
  const { zone, deadline, tagNames, deferredUntil, recurrenceRule } = useWatch({
    control,
  });
  const [pickerName, setPickerName] = useState(null);
  const closePicker = () => setPickerName(null);

  const saveChangedFields = handleSubmit((formValues) => {
    const values = {
      ...formValues,
      title: collapseWhitespace(formValues.title),
    };
    // An unchanged field is left out, so that a later answer to a question can still set it.
    const changedFields = EDITABLE_FIELDS.filter(
      (field) => JSON.stringify(values[field]) !== JSON.stringify(item[field]),
    );
    onSave(
      Object.fromEntries(changedFields.map((field) => [field, values[field]])),
    );
  });

  function handleDeferralChange(changes) {
    Object.entries(changes).forEach(([field, value]) => setValue(field, value));
  }

  if (pickerName === "deadline")
    return (
      <DeadlineSheet
        deadline={deadline}
        onChange={(value) => setValue("deadline", value)}
        onClose={closePicker}
      />
    );
  if (pickerName === "tags")
    return (
      <TagPickerSheet
        tagNames={tagNames}
        proposedNames={proposedTagNames}
        onChange={(value) => setValue("tagNames", value)}
        onClose={closePicker}
      />
    );
  if (pickerName === "later")
    return (
      <LaterSheet
        deadline={deadline}
        deferredUntil={deferredUntil}
        onChange={handleDeferralChange}
        onClose={closePicker}
      />
    );

  return (
    <Sheet
      title={item.isDone ? "Edit win" : "Edit task"}
      footer={<Button label="Done" onPress={() => saveChangedFields()} />}
      onClose={() => saveChangedFields()}
    >
      <TextField
        control={control}
        name="title"
        rules={{ validate: validateTitle }}
        label="Title"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <ZonePicker value={zone} onChange={(value) => setValue("zone", value)} />
      <RowGroup>
        <Row
          icon="calendar"
          label="Deadline"
          value={
            deadline
              ? formatDeadline(deadline, calendar.today, calendar.locale)
              : "None"
          }
          onPress={() => setPickerName("deadline")}
        />
        <Row
          icon="tag"
          label="Tags"
          value={tagNames.join(", ") || "None"}
          onPress={() => setPickerName("tags")}
        />
        {!item.isDone && (
          <Row
            icon="moon"
            label="Later"
            value={
              deferredUntil ? describeDeferral(deferredUntil, calendar) : "Off"
            }
            onPress={() => setPickerName("later")}
          />
        )}
        {item.recurrenceRule && (
          <SwitchRow
            icon="repeat"
            label={describeRecurrenceRule(item.recurrenceRule)}
            isChecked={recurrenceRule !== null}
            onChange={(isRepeating) =>
              setValue(
                "recurrenceRule",
                isRepeating ? item.recurrenceRule : null,
              )
            }
          />
        )}
        {item.steps.length > 0 && (
          <Row
            icon="list"
            label="Steps"
            description={item.steps
              .map(({ text, isDone }) => (isDone ? `✓ ${text}` : text))
              .join("\n")}
          />
        )}
        {Boolean(item.note) && (
          <Row icon="bookmark" label="Note" description={item.note} />
        )}
      </RowGroup>
      {Boolean(item.reason) && (
        <Text variant="caption" color="secondaryText">
          Why it was sorted this way: {item.reason}
        </Text>
      )}
    </Sheet>
  );
}
