import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { formatDateRange } from "../../domain/dateFormats";
import { isDeferred } from "../../domain/deferral";
import { getOpenWeekTitle } from "../../domain/weeks/openWeek";
import { useApp } from "../../hooks/useApp";
import { useCalendar } from "../../hooks/useCalendar";
import { useUnarchivedTasks } from "../../hooks/useTasks";
import { shareOpenWeekWins } from "../../store/winsActions";
import { TitleHeader } from "../common/Headers";
import { IconButton } from "../common/IconButton";
import { MenuSheet } from "../common/MenuSheet";

function BoardMenu({ onClose }) {
  const app = useApp();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const tasks = useUnarchivedTasks();
  const deferredCount = tasks.filter(
    (task) => !task.deletedAt && isDeferred(task, calendar),
  ).length;
  const deletedCount = tasks.filter((task) => task.deletedAt).length;

  const items = [
    {
      icon: "moon",
      label: "Later",
      value: deferredCount,
      onPress: () => navigation.navigate("Later"),
    },
    {
      icon: "trash-2",
      label: "Bin",
      value: deletedCount,
      onPress: () => navigation.navigate("Bin"),
    },
    {
      icon: "bar-chart-2",
      label: "Analytics",
      onPress: () => navigation.navigate("Analytics"),
    },
    {
      icon: "share",
      label: "Export wins",
      onPress: () => shareOpenWeekWins(app),
    },
  ];
  return <MenuSheet title="More" items={items} onClose={onClose} />;
}

export const BoardHeader = memo(function BoardHeader() {
  const navigation = useNavigation();
  const { openWeek, today, locale } = useCalendar();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <TitleHeader
      overline={formatDateRange(openWeek, locale)}
      title={getOpenWeekTitle(openWeek, today)}
    >
      <IconButton
        label="Search"
        icon="search"
        onPress={() => navigation.navigate("Search")}
      />
      <IconButton
        label="More"
        icon="more-horizontal"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <BoardMenu onClose={() => setIsMenuOpen(false)} />}
    </TitleHeader>
  );
});
