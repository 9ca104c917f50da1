import { Component } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen, ScreenBody } from "./Screen";
import { Text } from "./Text";

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen>
        <ScreenBody>
          <EmptyState
            title="Something went wrong"
            message="Everything you saved is still on this phone. Try again, or close and reopen Quadrille."
          >
            <Button
              label="Try again"
              onPress={() => this.setState({ error: null })}
            />
            <Text variant="caption" color="secondaryText" isCentered selectable>
              {error.message}
            </Text>
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }
}
