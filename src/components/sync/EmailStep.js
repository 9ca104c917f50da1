import { validateEmail } from "../../domain/signIn";
import { Button } from "../common/Button";
import { ScreenFooter } from "../common/Screen";
import { TextField } from "../common/TextField";
import { SignInBody } from "./SignInBody";
import { SignInError } from "./SignInError";

/** `flow` is the result of `useSignIn`; `form` has the field "email". */
export function EmailStep({ flow, form }) {
  const submitEmail = form.handleSubmit(({ email }) =>
    flow.sendCode(email.trim()),
  );
  return (
    <>
      <SignInBody
        title="Your board, everywhere"
        message="Sign in to keep a copy of your tasks in the cloud and use them on your other devices."
      >
        <TextField
          control={form.control}
          name="email"
          rules={{ validate: validateEmail }}
          label="Email"
          hint="We’ll send you a 6-digit code. No password needed."
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
        />
      </SignInBody>
      <ScreenFooter hasDivider={false}>
        <SignInError error={flow.error} />
        <Button
          label="Email me a code"
          isLoading={flow.pendingStep === "send"}
          onPress={submitEmail}
        />
      </ScreenFooter>
    </>
  );
}
