import { useForm } from "react-hook-form";
import { validateDelegateName } from "../../domain/taskValidation";
import { ZONE_LABELS, Zone } from "../../domain/zones";
import { useApp } from "../../hooks/useApp";
import { clearDelegate, delegateTask } from "../../store/taskEditActions";
import { getTextDraft, setTextDraft } from "../../store/textDraftStore";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";

const FIRST_DELEGATION_HINT = `It moves to ${ZONE_LABELS[Zone.DEMANDS].name}, with their name on it. Quadrille doesn’t contact them.`;

export function DelegateSheet({ task, onClose }) {
  const app = useApp();
  const isDelegated = Boolean(task.delegatedTo);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      name: getTextDraft(app, task.id, "delegatedTo") || task.delegatedTo || "",
    },
  });
  const setDraft = (text) => setTextDraft(app, task.id, "delegatedTo", text);
  const rules = {
    validate: validateDelegateName,
    onChange: (event) => setDraft(event.target.value),
  };

  function closeIfSaved(isSaved) {
    if (!isSaved) return;
    setDraft("");
    onClose();
  }

  const submitName = handleSubmit(async ({ name }) =>
    closeIfSaved(await delegateTask(app, task, name)),
  );

  const footer = (
    <ButtonRow>
      {isDelegated && (
        <Button
          variant="secondary"
          label="Take it back"
          onPress={async () => closeIfSaved(await clearDelegate(app, task))}
        />
      )}
      <Button
        label={isDelegated ? "Save" : "Delegate"}
        onPress={() => submitName()}
      />
    </ButtonRow>
  );

  return (
    <Sheet title="Delegate" footer={footer} onClose={onClose}>
      <Text color="secondaryText" numberOfLines={1}>
        {task.title}
      </Text>
      <TextField
        control={control}
        name="name"
        rules={rules}
        label="Who is taking it on?"
        placeholder="A person or a team"
        hint={isDelegated ? undefined : FIRST_DELEGATION_HINT}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
    </Sheet>
  );
}
