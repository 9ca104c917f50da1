import { useForm } from "react-hook-form";
import { useApp } from "../../hooks/useApp";
import { ApiError } from "../../api/httpClient";
import { isSignedIn } from "../../store/accountActions";
import { deleteAllData, deleteCloudData } from "../../store/deleteDataActions";
import { showToast } from "../../store/toastStore";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { Notice } from "../common/Notice";
import { TextField } from "../common/TextField";

const CONFIRMATION_WORD = "DELETE";

function validateConfirmation(text) {
  return (
    text.trim().toUpperCase() === CONFIRMATION_WORD ||
    `Type ${CONFIRMATION_WORD} to go ahead.`
  );
}

function describeDeletionError(error) {
  if (error.code === "unauthorized")
    return "This phone had been signed out, so nothing was deleted.";
  if (error instanceof ApiError)
    return "Couldn’t reach the cloud, so your data may still be there. Nothing on this phone was deleted. Check your connection and try again.";
  return "Couldn’t finish deleting on this phone. Try again.";
}

/** Returns a form that calls `deleteData`, with the props of its ConfirmSheet and its error notice. */
function useDeletionForm(deleteData, successMessage, onClose) {
  const app = useApp();
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isSubmitting },
  } = useForm({ defaultValues: { confirmation: "" } });

  async function submitDeletion() {
    try {
      await deleteData(app);
      showToast(app, successMessage);
      onClose();
    } catch (error) {
      setError("root", { message: describeDeletionError(error) });
    }
  }

  return {
    control,
    sheetProps: {
      isLoading: isSubmitting,
      onConfirm: handleSubmit(submitDeletion),
      onClose,
    },
    errorNotice: errors.root && (
      <Notice icon="alert-circle" tone="danger" message={errors.root.message} />
    ),
  };
}

export function DeleteCloudDataSheet({ account, onClose }) {
  const { sheetProps, errorNotice } = useDeletionForm(
    deleteCloudData,
    "Cloud data deleted",
    onClose,
  );
  return (
    <ConfirmSheet
      title="Delete cloud data?"
      description={`This deletes the account ${account.email} and its cloud copy for good, and signs out all your devices. Each device keeps the tasks it already has.`}
      confirmLabel="Delete from the cloud"
      {...sheetProps}
    >
      {errorNotice}
    </ConfirmSheet>
  );
}

export function DeleteAllDataSheet({ account, onClose }) {
  const { control, sheetProps, errorNotice } = useDeletionForm(
    deleteAllData,
    "All data deleted",
    onClose,
  );
  const scope = isSignedIn(account)
    ? `this phone, and the cloud copy of ${account.email}`
    : "this phone";
  return (
    <ConfirmSheet
      title="Delete all data?"
      description={`This erases every task, week, tag, photo, draft and reminder on ${scope}. It can’t be undone.`}
      confirmLabel="Delete everything"
      {...sheetProps}
    >
      {errorNotice}
      {account?.status === "signedOut" && !sheetProps.isLoading && (
        <Notice
          icon="cloud"
          tone="warning"
          message={`You’re signed out, so any cloud copy of ${account.email} stays.`}
        />
      )}
      <TextField
        control={control}
        name="confirmation"
        rules={{ validate: validateConfirmation }}
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
