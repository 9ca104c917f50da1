import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, useSyncExternalStore } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../src/components/common/Icon";
import { Text } from "../../src/components/common/Text";
import { Touchable } from "../../src/components/common/Touchable";
import { DeveloperSheet } from "./DeveloperSheet";
import { useStyles } from "./DeveloperMenu.styles";

function useCurrentRouteName() {
  // Outside a navigator, useNavigation returns the container's ref.
  const container = useNavigation();
  const addStateListener = useCallback(
    (listener) => container.addListener("state", listener),
    [container],
  );
  return useSyncExternalStore(
    addStateListener,
    () => container.getCurrentRoute()?.name,
  );
}

/** A handle beside the title of the Settings tab, where no screen has a control. */
export function DeveloperMenu() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const routeName = useCurrentRouteName();
  const [isOpen, setIsOpen] = useState(false);

  function openBoard() {
    setIsOpen(false);
    navigation.navigate("Tabs", { screen: "Board" });
  }

  if (routeName !== "Settings") return null;
  return (
    <>
      <Touchable
        label="Developer menu"
        onPress={() => setIsOpen(true)}
        style={[styles.target, { top: insets.top, right: insets.right }]}
      >
        <View style={styles.handle}>
          <Icon name="tool" size={12} color="secondaryText" />
          <Text variant="chip" color="secondaryText">
            Dev
          </Text>
        </View>
      </Touchable>
      {isOpen && (
        <DeveloperSheet
          onSampleDataLoad={openBoard}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
