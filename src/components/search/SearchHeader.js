import { useRef } from "react";
import { View } from "react-native";
import { BackButton } from "../common/BackButton";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { TextInput } from "../common/TextInput";
import { useStyles } from "./SearchHeader.styles";

export function SearchHeader({ query, onChangeQuery }) {
  const styles = useStyles();
  const inputRef = useRef(null);

  function clearQuery() {
    onChangeQuery("");
    inputRef.current.focus();
  }

  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.field}>
        <Icon name="search" size={18} color="secondaryText" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          label="Search tasks"
          placeholder="Search tasks"
          value={query}
          onChangeText={onChangeQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {query !== "" && (
          <IconButton
            label="Clear search"
            icon="x"
            variant="plain"
            onPress={clearQuery}
          />
        )}
      </View>
    </View>
  );
}
