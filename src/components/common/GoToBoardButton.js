import { useNavigation } from "@react-navigation/native";
import { Button } from "./Button";

export function GoToBoardButton({ variant }) {
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label="Go to my board"
      onPress={() => navigation.popTo("Tabs", { screen: "Board" })}
    />
  );
}
