import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { GoToBoardButton } from "../components/common/GoToBoardButton";
import { NavigationHeader } from "../components/common/Headers";
import { Screen, ScreenBody, ScreenFooter } from "../components/common/Screen";
import { WrapUpCelebration } from "../components/wrapUp/WrapUpCelebration";
import { WrapUpSummary } from "../components/wrapUp/WrapUpSummary";
import { previewWrapUp } from "../domain/weeks/wrapUp";
import { useApp } from "../hooks/useApp";
import { useCalendar } from "../hooks/useCalendar";
import { useUnarchivedTasks } from "../hooks/useTasks";
import { wrapUpWeek } from "../store/wrapUpActions";

// Below this window height, divided by the font scale, the logo and Cancel give way to the counts.
const MIN_FULL_LAYOUT_HEIGHT = 720;

function AlreadyWrappedUp() {
  return (
    <ScreenBody>
      <EmptyState
        icon="check"
        tone="success"
        title="Already wrapped up"
        message="This week was closed on another device. It’s in your Log, and the new week is ready."
      >
        <GoToBoardButton />
      </EmptyState>
    </ScreenBody>
  );
}

function WrapUpContent({ navigation }) {
  const app = useApp();
  const { height, fontScale } = useWindowDimensions();
  const isFullLayout = height / fontScale >= MIN_FULL_LAYOUT_HEIGHT;
  const calendar = useCalendar();
  const tasks = useUnarchivedTasks();
  const [shownSequenceNumber] = useState(calendar.openWeek.sequenceNumber);
  const livePreview = useMemo(
    () => previewWrapUp(tasks, calendar),
    [tasks, calendar],
  );
  // The stores move to the new week before `wrapUpWeek` resolves; this stays on screen meanwhile.
  const [confirmedPreview, setConfirmedPreview] = useState(null);
  const [closedWeek, setClosedWeek] = useState(null);
  const isSaving = confirmedPreview !== null;
  const preview = confirmedPreview ?? livePreview;

  async function handleConfirm() {
    setConfirmedPreview(preview);
    const week = await wrapUpWeek(app, shownSequenceNumber);
    if (week) setClosedWeek(week);
    setConfirmedPreview(null);
  }

  if (closedWeek) return <WrapUpCelebration week={closedWeek} />;
  if (!isSaving && calendar.openWeek.sequenceNumber !== shownSequenceNumber)
    return <AlreadyWrappedUp />;
  return (
    <>
      <WrapUpSummary preview={preview} hasLogo={isFullLayout} />
      <ScreenFooter hasDivider={false}>
        <Button
          label={preview.confirmLabel}
          isLoading={isSaving}
          onPress={handleConfirm}
        />
        {isFullLayout && (
          <Button
            variant="plain"
            label="Cancel"
            isDisabled={isSaving}
            onPress={() => navigation.goBack()}
          />
        )}
      </ScreenFooter>
    </>
  );
}

export function WrapUpScreen({ navigation }) {
  return (
    <Screen>
      <NavigationHeader title="Wrap up" isModal />
      <WrapUpContent navigation={navigation} />
    </Screen>
  );
}
