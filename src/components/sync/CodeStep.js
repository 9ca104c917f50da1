import { useState } from "react";
import { View } from "react-native";
import { CODE_LENGTH } from "../../domain/signIn";
import { formatCount } from "../../domain/text";
import { useRemainingSeconds } from "../../hooks/useRemainingSeconds";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { PillButton } from "../common/PillButton";
import { ScreenFooter } from "../common/Screen";
import { Text } from "../common/Text";
import { CodeInput } from "./CodeInput";
import { SignInBody } from "./SignInBody";
import { SignInError } from "./SignInError";
import { useStyles } from "./CodeStep.styles";

const RESEND_DELAY_MS = 30_000;
const REFUSED_CODE_ERRORS = [
  "wrong_code",
  "code_expired",
  "too_many_attempts",
  "sign_in_locked",
];

function ResendButton({ flow: { sentCode, pendingStep, sendCode } }) {
  const styles = useStyles();
  const remainingSeconds = useRemainingSeconds(
    sentCode.sentAt + RESEND_DELAY_MS,
  );
  if (remainingSeconds > 0)
    return (
      <View style={styles.countdown}>
        <Text
          variant="caption"
          color="secondaryText"
          isCentered
        >{`Resend in ${formatCount(remainingSeconds, "second")}`}</Text>
      </View>
    );
  if (pendingStep === "send")
    return <PillButton icon="send" label="Sending…" isDisabled />;
  return (
    <PillButton
      icon="send"
      label="Resend code"
      onPress={() => sendCode(sentCode.email)}
    />
  );
}

/** `flow` is the result of `useSignIn`. A complete code is submitted at once. */
export function CodeStep({ flow }) {
  const [code, setCode] = useState("");

  async function submitCode(submittedCode) {
    const errorCode = await flow.verifyCode(submittedCode);
    if (REFUSED_CODE_ERRORS.includes(errorCode)) setCode("");
  }

  function handleChange(nextCode) {
    setCode(nextCode);
    if (nextCode !== code && nextCode.length === CODE_LENGTH)
      submitCode(nextCode);
  }

  return (
    <>
      <SignInBody
        title="Check your email"
        message={`Enter the code we sent to ${flow.sentCode.email}. It works for 10 minutes.`}
      >
        <CodeInput
          code={code}
          isInvalid={
            code === "" && REFUSED_CODE_ERRORS.includes(flow.error?.code)
          }
          onChange={handleChange}
        />
        <ButtonRow>
          <ResendButton flow={flow} />
          <PillButton
            icon="edit-2"
            label="Change email"
            onPress={flow.returnToEmail}
          />
        </ButtonRow>
      </SignInBody>
      <ScreenFooter hasDivider={false}>
        <SignInError error={flow.error} />
        <Button
          label="Sign in"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={flow.pendingStep === "verify"}
          onPress={() => submitCode(code)}
        />
      </ScreenFooter>
    </>
  );
}
