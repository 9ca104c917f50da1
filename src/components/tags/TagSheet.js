import { useState } from "react";
import { useForm } from "react-hook-form";
import { RECORD_DEFAULTS } from "../../domain/records";
import {
  describeReactivationConflict,
  parseAliases,
  pickTagColor,
} from "../../domain/tags";
import { useApp } from "../../hooks/useApp";
import { useTags } from "../../hooks/useTags";
import { retireTag, saveActiveTag } from "../../store/tagActions";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { Notice } from "../common/Notice";
import { Sheet } from "../common/Sheet";
import { TagFields } from "./TagFields";

function getDefaultValues(tag, otherTags) {
  const { name, aliases, kind, color } = tag ?? RECORD_DEFAULTS.tag;
  return {
    name: name ?? "",
    aliasText: aliases.join(", "),
    kind,
    color: color ?? pickTagColor(otherTags),
  };
}

function getSheetTexts(tag) {
  if (!tag) return { title: "New tag", submitLabel: "Create tag" };
  if (tag.retiredAt) return { title: "Retired tag", submitLabel: "Bring back" };
  return { title: "Edit tag", submitLabel: "Save" };
}

/** Edits `tag`, or creates one without it. Submitting a retired tag makes it active again. */
export function TagSheet({ tag, onClose }) {
  const app = useApp();
  const otherTags = useTags().filter(({ id }) => id !== tag?.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({ defaultValues: getDefaultValues(tag, otherTags) });
  const { title, submitLabel } = getSheetTexts(tag);
  const conflictMessage =
    tag?.retiredAt && describeReactivationConflict(tag, otherTags);

  function submitForm(saveTag) {
    return handleSubmit(async ({ aliasText, ...fields }) => {
      const aliases = parseAliases(aliasText);
      if (await saveTag(app, { ...fields, id: tag?.id, aliases })) onClose();
    })();
  }

  if (isConfirmingDiscard)
    return (
      <ConfirmSheet
        title="Discard your changes?"
        description="What you entered for this tag hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );

  const footer = (
    <ButtonRow>
      {tag && !tag.retiredAt && (
        <Button
          variant="secondary"
          icon="archive"
          label="Retire"
          onPress={() => submitForm(retireTag)}
        />
      )}
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={() => submitForm(saveActiveTag)}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {Boolean(conflictMessage) && (
        <Notice icon="info" message={conflictMessage} />
      )}
      <TagFields control={control} otherTags={otherTags} autoFocus={!tag} />
    </Sheet>
  );
}
