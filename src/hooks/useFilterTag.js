import { useAppStore } from "./useApp";

/** Returns the tag that the Board is filtered by, or undefined. */
export function useFilterTag() {
  return useAppStore("board", (state) => state.tagsById.get(state.filterTagId));
}
