import { useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Chip } from "../src/components/common/Chip";
import { useApp } from "../src/hooks/useApp";
import { useStyles } from "./SampleLabel.styles";

const LABEL_DURATION_MS = 15_000;

/** Marks a canned answer of the fake provider or the fake server. */
export function SampleLabel() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { httpClient } = useApp().services;
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    let timeoutId;
    const interceptorId = httpClient.interceptors.response.use((response) => {
      if (response.headers["x-sample-response"]) {
        setIsVisible(true);
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => setIsVisible(false), LABEL_DURATION_MS);
      }
      return response;
    });
    return () => {
      clearTimeout(timeoutId);
      httpClient.interceptors.response.eject(interceptorId);
    };
  }, [httpClient]);

  if (!isVisible) return null;
  return (
    <View style={[styles.container, { top: insets.top }]}>
      <Chip icon="info" tone="warning" label="Sample answer: no AI key" />
    </View>
  );
}
