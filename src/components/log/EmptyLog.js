import { useNavigation } from "@react-navigation/native";
import { useBoardTasks } from "../../hooks/useTasks";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

export function EmptyLog() {
  const navigation = useNavigation();
  const hasTasks = useBoardTasks().length > 0;
  return (
    <EmptyState
      icon="book-open"
      tone="highlight"
      title="Your weeks will live here"
      message="Wrap up a week and it’s kept just as you left it, with every step and note."
    >
      {hasTasks ? (
        <Button
          label="Wrap up this week"
          onPress={() => navigation.navigate("WrapUp")}
        />
      ) : (
        <Button
          label="Add your first tasks"
          onPress={() => navigation.navigate("Capture", { input: "keyboard" })}
        />
      )}
    </EmptyState>
  );
}
