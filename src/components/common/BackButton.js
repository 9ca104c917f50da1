import { useNavigation } from "@react-navigation/native";
import { IconButton } from "./IconButton";

export function BackButton({ isModal = false }) {
  const navigation = useNavigation();
  return (
    <IconButton
      label={isModal ? "Close" : "Back"}
      icon={isModal ? "x" : "chevron-left"}
      onPress={() => navigation.goBack()}
    />
  );
}
