import { useState } from "react";
import { CaptureSheet } from "../components/capture/CaptureSheet";
import { DiscardCaptureSheet } from "../components/capture/DiscardCaptureSheet";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { NavigationHeader } from "../components/common/Headers";
import { IconBadge } from "../components/common/IconBadge";
import { OfflineBanner } from "../components/common/OfflineBanner";
import { Row, RowGroup } from "../components/common/Row";
import { Screen, ScreenBody } from "../components/common/Screen";
import { SwipeableRow } from "../components/common/SwipeableRow";
import { describeCaptureStatus } from "../domain/captureStatus";
import { formatDeadline, toTimedDeadline } from "../domain/deadlines";
import { formatCount } from "../domain/text";
import { useAppStore } from "../hooks/useApp";
import { useCalendar } from "../hooks/useCalendar";
import { useCapture } from "../hooks/useCapture";

const KIND_ICONS = { text: "edit-3", voice: "mic", photo: "camera" };
const STATUS_TONES = {
  review: "success",
  pending: "warning",
  failed: "danger",
};
const MAX_PREVIEW_LENGTH = 26;

function getPreview({ kind, photoIds, rawText }) {
  if (kind === "photo") return formatCount(photoIds.length, "scanned page");
  const characters = [...rawText.trim().replace(/:?\s*\n\s*/g, " · ")];
  return (
    characters.slice(0, MAX_PREVIEW_LENGTH).join("") +
    (characters.length > MAX_PREVIEW_LENGTH ? "…" : "")
  );
}

function CaptureRow({ capture, onPress }) {
  const { today, locale } = useCalendar();
  const { sortJob } = useCapture(capture.id);
  const status = sortJob ? "Sorting…" : describeCaptureStatus(capture).title;
  return (
    <Row
      leading={
        <IconBadge
          icon={KIND_ICONS[capture.kind]}
          tone={STATUS_TONES[capture.status]}
        />
      }
      label={getPreview(capture)}
      description={`${status}\n${formatDeadline(toTimedDeadline(capture.createdAt), today, locale)}`}
      onPress={onPress}
    />
  );
}

export function CapturesScreen({ navigation }) {
  const captures = useAppStore("capture", (state) => state.captures);
  const [openCaptureId, setOpenCaptureId] = useState(null);
  const [discardedCapture, setDiscardedCapture] = useState(null);

  return (
    <Screen>
      <NavigationHeader title="Waiting captures" />
      <ScreenBody>
        <OfflineBanner />
        {captures.length === 0 ? (
          <EmptyState
            icon="inbox"
            title="All caught up"
            message="Nothing is waiting to be sorted or reviewed."
          >
            <Button
              label="Back to Capture"
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        ) : (
          <RowGroup>
            {captures.map((capture) => (
              <SwipeableRow
                key={capture.id}
                actionLabel="Discard"
                onAction={() => setDiscardedCapture(capture)}
              >
                <CaptureRow
                  capture={capture}
                  onPress={() => setOpenCaptureId(capture.id)}
                />
              </SwipeableRow>
            ))}
          </RowGroup>
        )}
      </ScreenBody>
      {openCaptureId && (
        <CaptureSheet
          key={openCaptureId}
          captureId={openCaptureId}
          onClose={() => setOpenCaptureId(null)}
        />
      )}
      {discardedCapture && (
        <DiscardCaptureSheet
          capture={discardedCapture}
          onClose={() => setDiscardedCapture(null)}
        />
      )}
    </Screen>
  );
}
