import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { useApp } from "../../hooks/useApp";

export function Photo({ photoId, label, ...imageProps }) {
  const { photoStorage } = useApp().services;
  const [uri, setUri] = useState(null);

  useEffect(() => {
    photoStorage.getPhotoUri(photoId).then(setUri);
  }, [photoStorage, photoId]);

  // A disk cache would keep a copy of the page after the photo is deleted.
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      cachePolicy="none"
      {...imageProps}
    />
  );
}
