import { useState } from "react";
import { SectionList, View } from "react-native";
import { Logo } from "../common/Logo";
import { Notice } from "../common/Notice";
import { GroupFooter, GroupHeader, GroupTask } from "./WrapUpGroup";
import { WrapUpHeading } from "./WrapUpHeading";
import { useStyles } from "./WrapUpSummary.styles";

const renderTask = ({ item }) => <GroupTask task={item} />;

/** Shows the result of `previewWrapUp`. A group expands to list its tasks. */
export function WrapUpSummary({ preview, hasLogo }) {
  const styles = useStyles();
  const { dates, title, message, timingNote, groups } = preview;
  const [expandedKey, setExpandedKey] = useState(null);

  const sections = groups.map((group, index) => ({
    ...group,
    data: group.key === expandedKey ? group.tasks : [],
    isFirst: index === 0,
    isLast: index === groups.length - 1,
  }));
  const toggleGroup = (key) => setExpandedKey(key === expandedKey ? null : key);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <WrapUpHeading dates={dates} title={title} message={message}>
            {hasLogo && <Logo size={88} />}
          </WrapUpHeading>
          {timingNote && <Notice icon="clock" message={timingNote} />}
        </View>
      }
      renderSectionHeader={({ section }) => (
        <GroupHeader
          section={section}
          onToggle={() => toggleGroup(section.key)}
        />
      )}
      renderItem={renderTask}
      renderSectionFooter={({ section }) => <GroupFooter section={section} />}
    />
  );
}
