import { act, render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AppProvider } from "../../src/components/common/AppProviders";
import { Navigation } from "../../src/navigation/Navigation";

/** Renders all screens of a test `app`, starting at the Board. */
export async function renderApp(app) {
  render(
    <GestureHandlerRootView>
      <AppProvider app={app}>
        <Navigation />
      </AppProvider>
    </GestureHandlerRootView>,
  );
  await act(() => app.database.read(() => {}));
}
