import { useState } from "react";
import { ScrollView } from "react-native";
import { Sheet } from "../common/Sheet";
import { Touchable } from "../common/Touchable";
import { Photo } from "./Photo";
import { useStyles } from "./PhotoSheet.styles";

const ZOOM_FACTOR = 2;

function ZoomablePhoto({ photoId, label }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <ScrollView
      horizontal
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <Touchable
        label={isZoomed ? "Zoom out" : "Zoom in"}
        onPress={() => setIsZoomed(!isZoomed)}
      >
        <Photo
          photoId={photoId}
          label={label}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ width: isZoomed ? width * ZOOM_FACTOR : width, aspectRatio }}
        />
      </Touchable>
    </ScrollView>
  );
}

/** Shows photos at full width. A tap zooms in. */
export function PhotoSheet({ photoIds, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {photoIds.map((photoId) => (
        <ZoomablePhoto key={photoId} photoId={photoId} label="Scanned page" />
      ))}
    </Sheet>
  );
}
