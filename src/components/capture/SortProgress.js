import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../hooks/useTheme";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { ProgressBar } from "../common/ProgressBar";
import { ScreenBody } from "../common/Screen";
import { Spinner } from "../common/Spinner";
import { useStyles } from "./SortProgress.styles";

function describeProgress({ photoIds }, uploadProgress) {
  if (photoIds.length === 0)
    return {
      title: "Sorting…",
      message: "Finding your tasks, their dates and what matters most.",
    };
  const pages = photoIds.length === 1 ? "page" : "pages";
  if (uploadProgress < 1)
    return {
      title: `Sending your ${pages}…`,
      message: `${Math.round(uploadProgress * 100)}% sent`,
    };
  return {
    title: `Reading your ${pages}…`,
    message: "This can take up to half a minute.",
  };
}

export function SortProgress({ capture, uploadProgress, onCancel }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isUploading = capture.photoIds.length > 0 && uploadProgress < 1;
  const { title, message } = describeProgress(capture, uploadProgress);
  useAnnouncement(title);

  return (
    <>
      <Card isPadded={false} style={styles.card}>
        <ScreenBody>
          <EmptyState title={title} message={message}>
            <View style={styles.indicator}>
              {isUploading ? (
                <ProgressBar progress={uploadProgress} color={colors.primary} />
              ) : (
                <Spinner label="Sorting" />
              )}
            </View>
          </EmptyState>
        </ScreenBody>
      </Card>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </>
  );
}
