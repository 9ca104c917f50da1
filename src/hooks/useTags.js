import { useMemo } from "react";
import { useAppStore } from "./useApp";

export function useTagsById() {
  return useAppStore("board", (state) => state.tagsById);
}

/** Returns the active and retired tags, ordered by name. */
export function useTags() {
  const tagsById = useTagsById();
  return useMemo(() => [...tagsById.values()], [tagsById]);
}
