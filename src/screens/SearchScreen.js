import { useMemo, useState } from "react";
import { EmptyState } from "../components/common/EmptyState";
import { Screen, ScreenBody } from "../components/common/Screen";
import { SearchHeader } from "../components/search/SearchHeader";
import { SearchResults } from "../components/search/SearchResults";
import { MAX_SEARCH_WORDS, parseSearchQuery } from "../domain/search/query";

/** Returns the EmptyState props for `words` that cannot be searched, otherwise null. */
function getSearchHint(words) {
  if (words.length === 0)
    return {
      title: "Find anything",
      message:
        "Titles, notes, steps and tags, from this week, Later, closed weeks and the Bin.",
    };
  if (words.length > MAX_SEARCH_WORDS)
    return {
      title: "That’s a long search",
      message: `A search can have up to ${MAX_SEARCH_WORDS} words. Try just a few.`,
    };
  return null;
}

export function SearchScreen() {
  const [query, setQuery] = useState("");
  const words = useMemo(() => parseSearchQuery(query), [query]);
  const hint = getSearchHint(words);

  return (
    <Screen>
      <SearchHeader query={query} onChangeQuery={setQuery} />
      {hint ? (
        <ScreenBody>
          <EmptyState icon="search" {...hint} />
        </ScreenBody>
      ) : (
        <SearchResults words={words} />
      )}
    </Screen>
  );
}
