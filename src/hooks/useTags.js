import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { getTaskTags } from "../domain/tags";
import { useAppStore } from "./useApp";

export function useTagsById() {
  return useAppStore("board", (state) => state.tagsById);
}

/** Returns the tags of `task`. A change to any other tag causes no render. */
export function useTaskTags(task) {
  return useAppStore(
    "board",
    useShallow((state) => getTaskTags(task, state.tagsById)),
  );
}

/** Returns the active and retired tags, ordered by name. */
export function useTags() {
  const tagsById = useTagsById();
  return useMemo(() => [...tagsById.values()], [tagsById]);
}
