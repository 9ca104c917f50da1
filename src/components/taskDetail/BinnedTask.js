import { getRemainingBinDays } from "../../domain/bin";
import { formatAbsoluteDeadline } from "../../domain/deadlines";
import { formatCount } from "../../domain/text";
import { useApp, useAppStore } from "../../hooks/useApp";
import { useTaskTags } from "../../hooks/useTags";
import { restoreTask } from "../../store/binActions";
import { Button } from "../common/Button";
import { Chip, ChipRow, TagChip, ZoneChip } from "../common/Chip";
import { NavigationHeader } from "../common/Headers";
import { Notice } from "../common/Notice";
import { RowGroup } from "../common/Row";
import { ScreenBody, ScreenFooter } from "../common/Screen";
import { Text } from "../common/Text";
import { PlanHeading } from "../plan/PlanSection";
import { StepRow } from "../plan/StepRow";
import { NoteCard } from "../task/ParkedNote";

/** Task Detail for a task in the Bin, which is read-only until it is restored. */
export function BinnedTask({ task }) {
  const app = useApp();
  const { title, zone, deadline, delegatedTo, note, steps } = task;
  const tags = useTaskTags(task);
  const remainingDays = useAppStore("clock", (state) =>
    getRemainingBinDays(task.deletedAt, state.now),
  );

  return (
    <>
      <NavigationHeader />
      <ScreenBody>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <ChipRow>
          <ZoneChip zone={zone} />
          {Boolean(deadline) && (
            <Chip
              icon="calendar"
              label={formatAbsoluteDeadline(deadline, app.services.locale)}
            />
          )}
          {Boolean(delegatedTo) && <Chip icon="user" label={delegatedTo} />}
          {tags.map((tag) => (
            <TagChip key={tag.id} tag={tag} />
          ))}
        </ChipRow>
        <Notice
          tone="warning"
          icon="trash-2"
          message={`In the Bin, with ${formatCount(remainingDays, "day")} left. Restore it to make changes.`}
        />
        {Boolean(note) && (
          <NoteCard>
            <Text selectable>{note}</Text>
          </NoteCard>
        )}
        {steps.length > 0 && (
          <>
            <PlanHeading steps={steps} />
            <RowGroup>
              {steps.map((step) => (
                <StepRow key={step.id} step={step} />
              ))}
            </RowGroup>
          </>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon="rotate-ccw"
          label="Restore"
          onPress={() => restoreTask(app, task)}
        />
      </ScreenFooter>
    </>
  );
}
