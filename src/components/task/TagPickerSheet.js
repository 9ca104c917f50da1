import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import {
  findActiveTagByName,
  previewTags,
  validateTagName,
} from "../../domain/tags";
import { collapseWhitespace, normalizeName } from "../../domain/text";
import { useTags } from "../../hooks/useTags";
import { Button } from "../common/Button";
import { Row, RowGroup } from "../common/Row";
import { CheckboxRow } from "../common/SelectionControls";
import { Sheet } from "../common/Sheet";
import { TextField } from "../common/TextField";
import { TagDot } from "../tags/TagDot";

const parseTagName = (text) =>
  collapseWhitespace(text).replace(/^#(?=\p{L})/u, "");

const NAME_RULES = {
  validate: (text) =>
    parseTagName(text) === "" || validateTagName(parseTagName(text), []),
};

/**
 * Calls `onChange` with the chosen names when it closes, unless nothing was chosen or typed. The
 * caller creates the tags that are new.
 */
export function TagPickerSheet({
  tagNames,
  proposedNames = [],
  onChange,
  onClose,
}) {
  // Only the user's own choices are state, so a tag that a sync changes meanwhile is not reverted.
  const [choicesByName, setChoicesByName] = useState(new Map());
  const { control, handleSubmit, reset } = useForm({
    mode: "onChange",
    defaultValues: { name: "" },
  });
  const typedName = parseTagName(useWatch({ control, name: "name" }));

  const storedTags = useTags().filter(
    (tag) => !tag.retiredAt || tagNames.includes(tag.name),
  );
  const touchedNames = [...new Set([...tagNames, ...choicesByName.keys()])];
  const selectedNames = touchedNames.filter(
    (name) => choicesByName.get(name) ?? true,
  );
  const tags = previewTags(
    storedTags,
    [...proposedNames, ...touchedNames].filter(
      (name) => !storedTags.some((tag) => tag.name === name),
    ),
  );
  const matchingTags = tags.filter((tag) =>
    normalizeName(tag.name).includes(normalizeName(typedName)),
  );
  const typedTag = findActiveTagByName(tags, typedName);
  const typedTagName = typedTag?.name ?? typedName;
  const canCreateTag = typedName !== "" && !typedTag;

  function chooseName(name, isSelected) {
    setChoicesByName(new Map(choicesByName).set(name, isSelected));
    reset();
  }

  const addTypedName = handleSubmit(() => {
    if (typedTagName) chooseName(typedTagName, true);
  });

  const submitNames = handleSubmit(() => {
    onClose();
    if (typedTagName) onChange([...new Set([...selectedNames, typedTagName])]);
    else if (choicesByName.size > 0) onChange(selectedNames);
  });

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
        label="Find or create a tag"
        placeholder="A project, role or deliverable"
        returnKeyType="done"
        onSubmitEditing={() => addTypedName()}
      />
      {(matchingTags.length > 0 || canCreateTag) && (
        <RowGroup>
          {matchingTags.map(({ id, name, color, retiredAt }) => (
            <CheckboxRow
              key={id ?? name}
              label={name}
              value={retiredAt ? "Retired" : undefined}
              leading={<TagDot color={color} />}
              isChecked={selectedNames.includes(name)}
              onChange={(isSelected) => chooseName(name, isSelected)}
            />
          ))}
          {canCreateTag && (
            <Row
              icon="plus"
              label={`Create “${typedName}”`}
              trailing={null}
              onPress={() => addTypedName()}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
