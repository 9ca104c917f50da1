import { View } from "react-native";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ScreenBody } from "../common/Screen";
import { Spinner } from "../common/Spinner";
import { useStyles } from "./QueryStatus.styles";

/** The body of a screen whose `query` of closed weeks is loading or has failed. */
export function QueryStatus({ query }) {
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
        title="Couldn’t read your weeks"
        message="They’re still on this phone. Try again, or close and reopen Quadrille."
      >
        <Button label="Try again" onPress={query.reload} />
      </EmptyState>
    </ScreenBody>
  );
}
