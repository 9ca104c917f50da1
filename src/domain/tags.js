import { MAX_TAG_ALIASES, MAX_TAG_NAME_LENGTH } from "./limits";
import { isBlank, normalizeName } from "./text";

/** Tag colors are user data that syncs, so they are the same in both themes. */
export const TAG_COLORS = [
  { name: "Blue", color: "#378ADD" },
  { name: "Clay", color: "#CA8F73" },
  { name: "Teal", color: "#2AA5A0" },
  { name: "Pink", color: "#D9649A" },
  { name: "Olive", color: "#8A9A3B" },
  { name: "Violet", color: "#9B6BDF" },
  { name: "Orange", color: "#E8833A" },
  { name: "Slate", color: "#708399" },
  { name: "Green", color: "#46A758" },
  { name: "Gold", color: "#C9A227" },
];

export const TAG_KINDS = [
  { kind: "project", label: "Project", pluralLabel: "Projects" },
  { kind: "role", label: "Role", pluralLabel: "Roles" },
  { kind: "deliverable", label: "Deliverable", pluralLabel: "Deliverables" },
];

// Latin, full-width, ideographic and Arabic commas, semicolons and line breaks.
const ALIAS_SEPARATOR = /[,，、،;\n]/;

export function selectActiveTags(tags) {
  return tags.filter((tag) => !tag.retiredAt);
}

/** Returns `{ title, tags }` for each kind that has an active tag. */
export function groupActiveTagsByKind(tags) {
  return TAG_KINDS.map(({ kind, pluralLabel }) => ({
    title: pluralLabel,
    tags: selectActiveTags(tags).filter((tag) => tag.kind === kind),
  })).filter((group) => group.tags.length > 0);
}

export function findActiveTagByName(tags, name) {
  return selectActiveTags(tags).find(
    (tag) => normalizeName(tag.name) === normalizeName(name),
  );
}

/** Returns the first of the colors that the active `tags` use least. */
export function pickTagColor(tags) {
  const activeTags = selectActiveTags(tags);
  const useCounts = TAG_COLORS.map(
    ({ color }) => activeTags.filter((tag) => tag.color === color).length,
  );
  return TAG_COLORS[useCounts.indexOf(Math.min(...useCounts))].color;
}

/** Returns `tags` followed by a `{ name, color }` for each of `names` that has no active tag. */
export function previewTags(tags, names) {
  const allTags = [...tags];
  for (const name of new Set(names)) {
    if (!findActiveTagByName(allTags, name))
      allTags.push({ name, color: pickTagColor(allTags) });
  }
  return allTags;
}

/** Returns the message that says why `name` cannot join `otherTags`, or undefined if it can. */
export function validateTagName(name, otherTags) {
  if (isBlank(name)) return "Give the tag a name.";
  if (name.trim().length > MAX_TAG_NAME_LENGTH)
    return `A tag name can have up to ${MAX_TAG_NAME_LENGTH} characters.`;
  const existingTag = findActiveTagByName(otherTags, name);
  return existingTag && `You already have a tag called “${existingTag.name}”.`;
}

/** Returns the distinct, trimmed names in the comma-separated `text`. */
export function parseAliases(text) {
  const aliasesByKey = new Map();
  for (const alias of text.split(ALIAS_SEPARATOR)) {
    const key = normalizeName(alias);
    if (key !== "" && !aliasesByKey.has(key))
      aliasesByKey.set(key, alias.trim());
  }
  return [...aliasesByKey.values()];
}

function findActiveTagByNameOrAlias(tags, name) {
  return selectActiveTags(tags).find((tag) =>
    [tag.name, ...tag.aliases].map(normalizeName).includes(normalizeName(name)),
  );
}

/** Returns the message that says why `aliases` cannot join `otherTags`, or undefined if they can. */
export function validateAliases(aliases, otherTags) {
  if (aliases.length > MAX_TAG_ALIASES)
    return `A tag can have up to ${MAX_TAG_ALIASES} other names.`;
  if (aliases.some((alias) => alias.length > MAX_TAG_NAME_LENGTH))
    return `Each name can have up to ${MAX_TAG_NAME_LENGTH} characters. Put commas between them.`;
  for (const alias of aliases) {
    const existingTag = findActiveTagByNameOrAlias(otherTags, alias);
    if (existingTag)
      return `“${alias}” already stands for your tag “${existingTag.name}”.`;
  }
}

/** Returns the message that says why the retired `tag` cannot rejoin `tags` as it is, or undefined. */
export function describeReactivationConflict(tag, tags) {
  const existingTag = findActiveTagByName(tags, tag.name);
  if (existingTag)
    return `You now have another tag called “${existingTag.name}”. Give this one a new name to bring it back.`;
  const aliasError = validateAliases(tag.aliases, tags);
  return aliasError && `${aliasError} Change that to bring this tag back.`;
}

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Orders tags by name, with "Sprint 2" before "Sprint 10". */
export function compareTags(a, b) {
  return NAME_COLLATOR.compare(a.name, b.name);
}

/** Returns the tags of `task` by name. A tag that sync has not delivered yet is omitted. */
export function getTaskTags(task, tagsById) {
  return task.tagIds
    .map((tagId) => tagsById.get(tagId))
    .filter(Boolean)
    .sort(compareTags);
}
