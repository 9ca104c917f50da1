import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Notice } from "../common/Notice";

/** Says why a plan request failed, and offers a retry where one can help. */
export function RequestFailure({ failure, onRetry, onEditManually }) {
  const { icon, message, canRetry } = failure;
  return (
    <>
      <Notice
        tone="warning"
        icon={icon}
        message={`${message} Nothing was changed.`}
      />
      <ButtonRow>
        <Button
          variant={canRetry ? "secondary" : "primary"}
          label="Plan it myself"
          onPress={onEditManually}
        />
        {canRetry && <Button label="Try again" onPress={onRetry} />}
      </ButtonRow>
    </>
  );
}
