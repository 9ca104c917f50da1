import { useEffect, useEffectEvent, useRef, useState } from "react";
import { isBlank } from "../domain/text";
import { saveTaskText } from "../store/taskEditActions";
import { getTextDraft, setTextDraft } from "../store/textDraftStore";
import { showToast } from "../store/toastStore";
import { useApp } from "./useApp";
import { useLeaveListener } from "./useLeaveListener";

const AUTOSAVE_DELAY_MS = 800;

/**
 * Returns `{ inputProps, errorMessage }` for the text `field` of `task`. An edit is saved after
 * a pause, on blur, on unmount and in the background. A new stored value replaces the text only
 * while the user is not editing it and it has no unsaved edit.
 */
export function useAutosavedField(task, field, validateText) {
  const app = useApp();
  const storedText = task[field] ?? "";
  // Null while the input shows the stored text.
  const [editedText, setEditedText] = useState(
    () => getTextDraft(app, task.id, field) || null,
  );
  // The text from which the edit started, or which it last saved.
  const baseTextRef = useRef(storedText);
  const errorMessage =
    editedText === null ? undefined : validateText(editedText);

  /** Returns whether the task has the edit afterwards. Otherwise it is kept as a draft. */
  async function saveEdit() {
    if (editedText === null) return true;
    const isSaved =
      editedText === baseTextRef.current ||
      (!errorMessage && (await saveTaskText(app, task.id, field, editedText)));
    if (isSaved) baseTextRef.current = editedText;
    const draftText = isSaved || isBlank(editedText) ? "" : editedText;
    setTextDraft(app, task.id, field, draftText);
    return isSaved;
  }

  const handleTimeout = useEffectEvent(saveEdit);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [editedText]);

  useLeaveListener(() => {
    saveEdit();
    if (errorMessage) showToast(app, `That edit isn’t saved. ${errorMessage}`);
  });

  function handleChangeText(text) {
    if (editedText === null) baseTextRef.current = storedText;
    setEditedText(text);
  }

  async function handleBlur() {
    // Text that was typed during the write stays in the input.
    if (await saveEdit())
      setEditedText((text) => (text === editedText ? null : text));
  }

  return {
    inputProps: {
      value: editedText ?? storedText,
      onChangeText: handleChangeText,
      onBlur: handleBlur,
    },
    errorMessage,
  };
}
