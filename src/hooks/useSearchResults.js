import { useCallback, useState } from "react";
import { ARCHIVE_PAGE_SIZE, readSearchResults } from "../store/searchActions";
import { useApp } from "./useApp";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useFirstUnlockedSequenceNumber } from "./usePremium";

const SEARCHED_KINDS = ["task", "step", "tag", "taskTag", "week"];

/** Returns the `useDatabaseQuery` result for the stable array `words`, with paging of closed weeks. */
export function useSearchResults(words) {
  const app = useApp();
  const minSequenceNumber = useFirstUnlockedSequenceNumber();
  const [paging, setPaging] = useState(null);
  const archivedLimit =
    paging?.words === words ? paging.archivedLimit : ARCHIVE_PAGE_SIZE;

  const query = useCallback(
    (connection) =>
      readSearchResults(app, connection, {
        words,
        minSequenceNumber,
        archivedLimit,
      }),
    [app, words, minSequenceNumber, archivedLimit],
  );

  return {
    ...useDatabaseQuery(query, SEARCHED_KINDS),
    hasLockedWeeks: minSequenceNumber > 1,
    loadNextPage: () =>
      setPaging({ words, archivedLimit: archivedLimit + ARCHIVE_PAGE_SIZE }),
  };
}
