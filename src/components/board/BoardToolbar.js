import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { ScrollView, View } from "react-native";
import { PillButton } from "../common/PillButton";
import { TagFilterButton } from "../filter/TagFilterButton";
import { useStyles } from "./BoardToolbar.styles";

/** Scrolls sideways when a long tag name or large text makes it wider than the screen. */
export const BoardToolbar = memo(function BoardToolbar() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.content}
    >
      <TagFilterButton />
      <View style={styles.spacer} />
      <PillButton
        icon="target"
        label="Focus"
        onPress={() => navigation.navigate("Focus")}
      />
      <PillButton
        icon="check-circle"
        label="Wrap up"
        onPress={() => navigation.navigate("WrapUp")}
      />
    </ScrollView>
  );
});
