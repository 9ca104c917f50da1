import { formatDateRange } from "../../domain/dateFormats";
import { isWeekLocked } from "../../domain/premium";
import { countDoneItems } from "../../domain/tasks";
import { formatCount } from "../../domain/text";
import { getOpenWeekTitle } from "../../domain/weeks/openWeek";
import { useApp } from "../../hooks/useApp";
import { useCalendar } from "../../hooks/useCalendar";
import { useLastLockedWeek } from "../../hooks/usePremium";
import { useBoardTasks } from "../../hooks/useTasks";
import {
  shareClosedWeekWins,
  shareOpenWeekWins,
} from "../../store/winsActions";
import { Icon } from "../common/Icon";
import { Row, RowGroup } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

const MAX_LISTED_WEEK_COUNT = 4;

/** Offers the open week and the newest unlocked ones of the week summaries `closedWeeks`. */
export function ExportWinsSheet({ closedWeeks, onClose }) {
  const app = useApp();
  const calendar = useCalendar();
  const openWeekDoneCount = countDoneItems(useBoardTasks());
  const lastLockedWeek = useLastLockedWeek();
  const unlockedWeeks = closedWeeks.filter(
    (week) => !isWeekLocked(week, lastLockedWeek),
  );
  const shareIcon = <Icon name="share" size={18} color="secondaryText" />;

  function handleOpenWeekPress() {
    onClose();
    shareOpenWeekWins(app);
  }

  function handleClosedWeekPress(week) {
    onClose();
    shareClosedWeekWins(app, week.id);
  }

  return (
    <Sheet
      title="Export wins"
      description="Send what you finished to a chat, a note or an email."
      onClose={onClose}
    >
      <RowGroup>
        <Row
          label={getOpenWeekTitle(calendar.openWeek, calendar.today)}
          value={formatCount(openWeekDoneCount, "win")}
          trailing={shareIcon}
          onPress={handleOpenWeekPress}
        />
        {unlockedWeeks.slice(0, MAX_LISTED_WEEK_COUNT).map((week) => (
          <Row
            key={week.id}
            label={formatDateRange(week, calendar.locale)}
            value={formatCount(week.doneCount, "win")}
            trailing={shareIcon}
            onPress={() => handleClosedWeekPress(week)}
          />
        ))}
      </RowGroup>
      {unlockedWeeks.length > MAX_LISTED_WEEK_COUNT && (
        <Text variant="caption" color="secondaryText" isCentered>
          To share an older week, open it in the Log.
        </Text>
      )}
    </Sheet>
  );
}
