import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import {
  findActiveTagByName,
  previewTags,
  validateTagName,
} from "../../domain/tags";
import { useTags } from "../../hooks/useTags";
import { Button } from "../common/Button";
import { RowGroup } from "../common/Row";
import { CheckboxRow } from "../common/SelectionControls";
import { Sheet } from "../common/Sheet";
import { TextField } from "../common/TextField";
import { useStyles } from "./TagPickerSheet.styles";

const NAME_RULES = {
  validate: (name) => name.trim() === "" || validateTagName(name, []),
};

/** Calls `onChange` with the chosen names when it closes. The caller creates the tags that are new. */
export function TagPickerSheet({
  tagNames,
  proposedNames = [],
  onChange,
  onClose,
}) {
  const styles = useStyles();
  const [selectedNames, setSelectedNames] = useState(tagNames);
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { name: "" },
  });
  const storedTags = useTags().filter(
    (tag) => !tag.retiredAt || tagNames.includes(tag.name),
  );
  const unstoredNames = [...proposedNames, ...selectedNames].filter(
    (name) => !storedTags.some((tag) => tag.name === name),
  );
  const tags = previewTags(storedTags, unstoredNames);

  function appendTypedName(typedName) {
    const name = findActiveTagByName(tags, typedName)?.name ?? typedName.trim();
    return name === "" || selectedNames.includes(name)
      ? selectedNames
      : [...selectedNames, name];
  }

  const addTypedName = handleSubmit(({ name }) => {
    setSelectedNames(appendTypedName(name));
    reset();
  });

  const submitNames = handleSubmit(({ name }) => {
    onClose();
    onChange(appendTypedName(name));
  });

  function toggleName(name, isSelected) {
    setSelectedNames(
      isSelected
        ? [...selectedNames, name]
        : selectedNames.filter((selectedName) => selectedName !== name),
    );
  }

  return (
    <Sheet
      title="Tags"
      footer={<Button label="Done" onPress={() => submitNames()} />}
      onClose={() => submitNames()}
    >
      <TextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="New tag"
        placeholder="A project, role or deliverable"
        returnKeyType="done"
        onSubmitEditing={() => addTypedName()}
      />
      {tags.length > 0 && (
        <RowGroup>
          {tags.map(({ id, name, color }) => (
            <CheckboxRow
              key={id ?? name}
              label={name}
              leading={
                <View style={[styles.dot, { backgroundColor: color }]} />
              }
              isChecked={selectedNames.includes(name)}
              onChange={(isSelected) => toggleName(name, isSelected)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
