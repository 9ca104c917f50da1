import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { saveTaskText } from "../store/taskEditActions";
import { getTextDraft, setTextDraft } from "../store/textDraftStore";
import { showToast } from "../store/toastStore";
import { useApp } from "./useApp";
import { useLeaveListener } from "./useLeaveListener";

const AUTOSAVE_DELAY_MS = 800;

/**
 * Returns `{ inputProps, errorMessage }` for the text field `name` of `task`. An edit is saved after
 * a pause, on blur, on unmount and in the background. A new stored value replaces the text only
 * while the user is not editing it and it has no unsaved edit.
 */
export function useAutosavedField(task, name, validate) {
  const app = useApp();
  const draftKey = `${task.id}:${name}`;
  const storedText = task[name] ?? "";
  // The text as last loaded or saved. Any other text in the input is an unsaved edit.
  const baseTextRef = useRef(storedText);
  const [isEditing, setIsEditing] = useState(false);
  const { control, getValues, setValue, trigger } = useForm({
    mode: "onChange",
    defaultValues: { [name]: getTextDraft(app, draftKey) ?? storedText },
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });

  async function saveEdit() {
    const text = getValues(name);
    if (text !== baseTextRef.current && !validate(text)) {
      const isSaved = await saveTaskText(app, task.id, name, text);
      if (isSaved) baseTextRef.current = text;
    }
    setTextDraft(app, draftKey, text === baseTextRef.current ? "" : text);
  }

  const handleTimeout = useEffectEvent(saveEdit);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);

  useLeaveListener(() => {
    saveEdit();
    if (error) showToast(app, `That edit isn’t saved. ${error.message}`);
  });

  useEffect(() => {
    if (isEditing) return;
    if (getValues(name) !== baseTextRef.current) {
      trigger(name);
    } else if (storedText !== baseTextRef.current) {
      baseTextRef.current = storedText;
      setValue(name, storedText);
    }
  }, [isEditing, storedText, name, getValues, setValue, trigger]);

  function handleChangeText(text) {
    setIsEditing(true);
    onChange(text);
  }

  function handleBlur() {
    setIsEditing(false);
    saveEdit();
  }

  return {
    inputProps: { value, onChangeText: handleChangeText, onBlur: handleBlur },
    errorMessage: error?.message,
  };
}
