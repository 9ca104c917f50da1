import { useState } from "react";
import { useApp } from "../../hooks/useApp";
import { useFilterTag } from "../../hooks/useFilterTag";
import { setTagFilter } from "../../store/filterActions";
import { PillButton } from "../common/PillButton";
import { TagFilterSheet } from "./TagFilterSheet";

export function TagFilterButton() {
  const app = useApp();
  const tag = useFilterTag();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (tag)
    return (
      <PillButton
        isSelected
        icon="filter"
        trailingIcon="x"
        label={tag.name}
        numberOfLines={1}
        aria-label={`Clear filter: ${tag.name}`}
        onPress={() => setTagFilter(app, null)}
      />
    );
  return (
    <>
      <PillButton
        icon="filter"
        trailingIcon="chevron-down"
        label="All"
        aria-label="Filter by tag: All"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TagFilterSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
