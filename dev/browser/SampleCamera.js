import { Asset } from "expo-asset";
import { create } from "zustand";
import { Row, RowGroup } from "../../src/components/common/Row";
import { Sheet } from "../../src/components/common/Sheet";
import laterPage from "../samples/weekly-page-later.jpg";
import firstPage from "../samples/weekly-page.jpg";

const useCameraStore = create(() => ({ resolvePhoto: null }));

/** The camera functions of the photo picker. They follow the browser's camera permission. */
export const sampleCamera = {
  requestCameraPermission: async () =>
    (await navigator.permissions.query({ name: "camera" })).state !== "denied",
  takePhoto: () =>
    new Promise((resolvePhoto) => useCameraStore.setState({ resolvePhoto })),
};

/** Offers the two sample pages where a phone opens its camera. */
export function SampleCamera() {
  const resolvePhoto = useCameraStore((state) => state.resolvePhoto);

  function closeCamera(pages) {
    useCameraStore.setState({ resolvePhoto: null });
    resolvePhoto(pages.map((page) => Asset.fromModule(page).uri));
  }

  if (!resolvePhoto) return null;
  return (
    <Sheet
      title="Sample camera"
      description="A phone opens its camera here."
      onClose={() => closeCamera([])}
    >
      <RowGroup>
        <Row
          icon="file-text"
          label="A weekly page"
          onPress={() => closeCamera([firstPage])}
        />
        <Row
          icon="file-plus"
          label="The same page, days later"
          onPress={() => closeCamera([laterPage])}
        />
      </RowGroup>
    </Sheet>
  );
}
