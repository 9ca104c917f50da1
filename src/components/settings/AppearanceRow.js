import { useState } from "react";
import { useAppStore } from "../../hooks/useApp";
import { Row } from "../common/Row";
import { PreferenceSheet } from "./PreferenceSheet";

const OPTIONS = [
  { value: "system", label: "System", icon: "smartphone" },
  { value: "light", label: "Light", icon: "sun" },
  { value: "dark", label: "Dark", icon: "moon" },
];

export function AppearanceRow() {
  const appearance = useAppStore("preferences", (state) => state.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row
        icon="moon"
        label="Appearance"
        value={OPTIONS.find((option) => option.value === appearance).label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PreferenceSheet
          name="appearance"
          title="Appearance"
          options={OPTIONS}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
