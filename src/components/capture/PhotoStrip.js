import { ScrollView, View } from "react-native";
import { Spinner } from "../common/Spinner";
import { Touchable } from "../common/Touchable";
import { Photo } from "./Photo";
import { useStyles } from "./PhotoStrip.styles";

/** Thumbnails of `photoIds`, which are buttons if `onSelect` is given. */
export function PhotoStrip({ photoIds, isLoading = false, onSelect }) {
  const styles = useStyles();
  if (photoIds.length === 0 && !isLoading) return null;
  return (
    <ScrollView
      horizontal
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photoIds.map((photoId, index) => {
        const photo = (
          <Photo
            key={photoId}
            photoId={photoId}
            label={`Page ${index + 1}`}
            style={styles.thumbnail}
          />
        );
        if (!onSelect) return photo;
        return (
          <Touchable
            key={photoId}
            label={`Open page ${index + 1}`}
            onPress={() => onSelect(photoId)}
          >
            {photo}
          </Touchable>
        );
      })}
      {isLoading && (
        <View style={[styles.thumbnail, styles.placeholder]}>
          <Spinner label="Preparing the photo" />
        </View>
      )}
    </ScrollView>
  );
}
