import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { NavigationHeader } from "../components/common/Headers";
import { Screen } from "../components/common/Screen";
import { CodeStep } from "../components/sync/CodeStep";
import { DifferentAccountSheet } from "../components/sync/DifferentAccountSheet";
import { EmailStep } from "../components/sync/EmailStep";
import { useAppStore } from "../hooks/useApp";
import { useSignIn } from "../hooks/useSignIn";
import { isSignedIn } from "../store/accountActions";

export function SignInScreen({ navigation }) {
  const flow = useSignIn();
  const emailForm = useForm({
    defaultValues: { email: flow.previousEmail ?? "" },
  });
  const isFinished = useAppStore("sync", (state) => isSignedIn(state.account));

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Screen>
      <NavigationHeader isModal title="Sign in" />
      {flow.sentCode ? (
        <CodeStep key={flow.sentCode.sentAt} flow={flow} />
      ) : (
        <EmailStep flow={flow} form={emailForm} />
      )}
      {flow.unconfirmedSession && (
        <DifferentAccountSheet
          previousEmail={flow.previousEmail}
          email={flow.unconfirmedSession.email}
          onConfirm={flow.confirmSession}
          onClose={flow.returnToEmail}
        />
      )}
    </Screen>
  );
}
