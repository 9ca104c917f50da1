import { useCallback, useState } from "react";
import { ARCHIVE_PAGE_SIZE, readSearchResults } from "../store/searchActions";
import { useApp } from "./useApp";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useLastLockedWeek } from "./usePremium";

const SEARCHED_KINDS = ["task", "step", "tag", "taskTag", "week"];

/** Returns the `useDatabaseQuery` result for the stable array `words`, with paging of closed weeks. */
export function useSearchResults(words) {
  const app = useApp();
  const lastLockedWeek = useLastLockedWeek();
  const [paging, setPaging] = useState(null);
  const archivedLimit = paging?.words === words ? paging.archivedLimit : 0;

  const query = useCallback(
    (connection) =>
      readSearchResults(app, connection, {
        words,
        lastLockedWeek,
        archivedLimit,
      }),
    [app, words, lastLockedWeek, archivedLimit],
  );

  const result = useDatabaseQuery(query, SEARCHED_KINDS);
  const loadNextPage = () =>
    setPaging({ words, archivedLimit: archivedLimit + ARCHIVE_PAGE_SIZE });

  // The current tasks are shown first, and the slower search of closed weeks follows.
  if (archivedLimit === 0 && result.data?.words === words) loadNextPage();

  return { ...result, hasLockedWeeks: lastLockedWeek !== null, loadNextPage };
}
