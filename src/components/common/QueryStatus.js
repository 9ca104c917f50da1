import { View } from "react-native";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScreenBody } from "./Screen";
import { Spinner } from "./Spinner";
import { useStyles } from "./QueryStatus.styles";

/** The body of a screen whose database `query` is loading or has failed. `subject` is a plural noun. */
export function QueryStatus({ query, subject }) {
  const styles = useStyles();
  if (!query.error)
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  return (
    <ScreenBody>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={`Couldn’t read your ${subject}`}
        message="They’re still on this phone. Try again, or close and reopen Quadrille."
      >
        <Button label="Try again" onPress={query.reload} />
      </EmptyState>
    </ScreenBody>
  );
}
