import { SectionList, View } from "react-native";
import { SectionLabel } from "../common/Headers";
import { useStyles } from "./LabelledSectionList.styles";

/** A virtualized list of `sections`, each `{ key, title, data }`, with the page gutter. */
export function LabelledSectionList(listProps) {
  const styles = useStyles();
  return (
    <SectionList
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <SectionLabel>{section.title}</SectionLabel>
        </View>
      )}
      {...listProps}
    />
  );
}
