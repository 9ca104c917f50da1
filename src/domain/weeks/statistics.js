import { normalizeName } from "../text";
import { ZONES, ZONE_LABELS, mapZones } from "../zones";

/*
 * Statistics are `{ doneCount, zoneCounts, zoneMinutes, tags }`. They cover done tasks only: an open
 * task is in several snapshots and would count once in each.
 */

const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

/** Adds up the `doneCount` of the `tags` with equal `getKey(tag)`. The last id, name and color win. */
function combineTags(tags, getKey) {
  const tagsByKey = new Map();
  for (const tag of tags) {
    const { id, name, color } = tag;
    const key = getKey(tag);
    const doneCount = (tagsByKey.get(key)?.doneCount ?? 0) + tag.doneCount;
    tagsByKey.set(key, { id, name, color, doneCount });
  }
  return [...tagsByKey.values()];
}

/** Across snapshots, a renamed tag has one id, and tags that sync or a restore merged have one name. */
function rankTags(tags) {
  const distinctTags = combineTags(tags, (tag) => tag.id);
  return combineTags(distinctTags, (tag) => normalizeName(tag.name)).sort(
    (a, b) => b.doneCount - a.doneCount || (a.name < b.name ? -1 : 1),
  );
}

export function countTasksByZone(tasks) {
  return mapZones((zone) => tasks.filter((task) => task.zone === zone).length);
}

export function computeWeekStatistics({ tasks, tags }) {
  const doneTasks = tasks.filter((task) => task.isDone);
  const countedTags = tags.map((tag) => ({
    ...tag,
    doneCount: doneTasks.filter((task) => task.tagIds.includes(tag.id)).length,
  }));
  return {
    doneCount: doneTasks.length,
    zoneCounts: countTasksByZone(doneTasks),
    zoneMinutes: mapZones((zone) =>
      sumBy(
        doneTasks
          .filter((task) => task.zone === zone)
          .flatMap((task) => task.steps),
        (step) => step.minutes ?? 0,
      ),
    ),
    tags: rankTags(countedTags.filter((tag) => tag.doneCount > 0)),
  };
}

/** Adds up the statistics of `weeks`, which are ordered oldest first. */
export function sumStatistics(weeks) {
  return {
    doneCount: sumBy(weeks, (week) => week.doneCount),
    zoneCounts: mapZones((zone) =>
      sumBy(weeks, (week) => week.zoneCounts[zone]),
    ),
    zoneMinutes: mapZones((zone) =>
      sumBy(weeks, (week) => week.zoneMinutes[zone]),
    ),
    tags: rankTags(weeks.flatMap((week) => week.tags)),
  };
}

export function sumZoneValues(zoneValues) {
  return sumBy(ZONES, (zone) => zoneValues[zone]);
}

/**
 * Divides `totalLength` in proportion to `zoneValues`, and returns `{ zone, offset, length }` for
 * each zone above 0. If there are several, each gives up `gap`, but at most half of its length.
 */
export function stackZoneValues(zoneValues, totalLength, gap) {
  const zones = ZONES.filter((zone) => zoneValues[zone] > 0);
  const getLength = (zone) =>
    (totalLength * zoneValues[zone]) / sumZoneValues(zoneValues);
  return zones.map((zone, index) => {
    const margin = zones.length > 1 ? Math.min(gap, getLength(zone) / 2) : 0;
    return {
      zone,
      offset: sumBy(zones.slice(0, index), getLength) + margin / 2,
      length: getLength(zone) - margin,
    };
  });
}

/** Returns the zone with the highest count, or all zones that tie for it. */
export function findLeadingZones(zoneCounts) {
  const maxCount = Math.max(...Object.values(zoneCounts));
  return ZONES.filter((zone) => zoneCounts[zone] === maxCount);
}

/** Returns "4 Critical, 7 Strategic", without the zones whose count is 0. */
export function describeZoneCounts(zoneCounts) {
  return ZONES.filter((zone) => zoneCounts[zone] > 0)
    .map((zone) => `${zoneCounts[zone]} ${ZONE_LABELS[zone].shortName}`)
    .join(", ");
}
