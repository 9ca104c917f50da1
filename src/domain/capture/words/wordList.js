/** Returns the entries of a comma-separated list, which may span several lines. */
export function parseList(text) {
  return text.trim().replace(/\s+/g, " ").split(", ");
}

export function parseSet(text) {
  return new Set(parseList(text));
}

/** Returns a non-capturing group that matches any of `sources`, trying the longest first. */
export function createAlternation(sources) {
  return `(?:${[...sources].sort((a, b) => b.length - a.length).join("|")})`;
}
