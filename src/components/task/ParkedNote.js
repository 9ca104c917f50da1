import { useRef } from "react";
import { Pressable, View } from "react-native";
import { validateNote } from "../../domain/taskValidation";
import { useAutosavedField } from "../../hooks/useAutosavedField";
import { SectionLabel } from "../common/Headers";
import { FieldError } from "../common/TextField";
import { TextInput } from "../common/TextInput";
import { useStyles } from "./ParkedNote.styles";

const DEFAULT_LABEL = "Parked note";

export function NoteCard({ label = DEFAULT_LABEL, children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <SectionLabel icon="bookmark" color="highlight">
        {label}
      </SectionLabel>
      {children}
    </View>
  );
}

function NoteEditor({ task, label = DEFAULT_LABEL, autoFocus }) {
  const inputRef = useRef(null);
  const { inputProps, errorMessage } = useAutosavedField(
    task,
    "note",
    validateNote,
  );

  // The whole card is the input's touch target.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
    >
      <NoteCard label={label}>
        <TextInput
          ref={inputRef}
          label={label}
          placeholder="Where did you leave off?"
          multiline
          scrollEnabled={false}
          autoFocus={autoFocus}
          {...inputProps}
        />
        <FieldError message={errorMessage} />
      </NoteCard>
    </Pressable>
  );
}

/** The note of `task`, which saves by itself. The key keeps an edit from moving to another task. */
export function ParkedNote(props) {
  return <NoteEditor key={props.task.id} {...props} />;
}
