import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View, useWindowDimensions } from "react-native";
import { useFilterTag } from "../../hooks/useFilterTag";
import { IconButton } from "../common/IconButton";
import { PillButton } from "../common/PillButton";
import { TagFilterButton } from "../filter/TagFilterButton";
import { useStyles } from "./BoardToolbar.styles";

// Below these window widths, divided by the font scale, the two actions show only their icons.
const MIN_LABELLED_WIDTH = 320;
const MIN_LABELLED_WIDTH_WITH_FILTER = 360;

export const BoardToolbar = memo(function BoardToolbar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const filterTag = useFilterTag();
  const minWidth = filterTag
    ? MIN_LABELLED_WIDTH_WITH_FILTER
    : MIN_LABELLED_WIDTH;
  const ActionButton = width / fontScale >= minWidth ? PillButton : IconButton;
  return (
    <View style={styles.toolbar}>
      <View style={styles.filter}>
        <TagFilterButton />
      </View>
      <ActionButton
        icon="target"
        label="Focus"
        onPress={() => navigation.navigate("Focus")}
      />
      <ActionButton
        icon="check-circle"
        label="Wrap up"
        onPress={() => navigation.navigate("WrapUp")}
      />
    </View>
  );
});
