const MAX_LARGE_TITLE_LENGTH = 60;

/** Returns the key of `typography` for a task's `title` at the top of its screen. */
export function getTitleVariant(title) {
  return title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "subtitle";
}
