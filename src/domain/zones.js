export const Zone = { CRITICAL: 1, STRATEGIC: 2, DEMANDS: 3, DRAINS: 4 };

export const ZONES = Object.values(Zone);

export const ZONE_LABELS = {
  [Zone.CRITICAL]: {
    name: "Critical & Immediate",
    shortName: "Critical",
    description: "Urgent and important. Do these first.",
  },
  [Zone.STRATEGIC]: {
    name: "Strategic & Growth",
    shortName: "Strategic",
    description: "Important, not urgent. Make time for these.",
  },
  [Zone.DEMANDS]: {
    name: "Distractions & Demands",
    shortName: "Demands",
    description: "Urgent, not important. Batch them or hand them off.",
  },
  [Zone.DRAINS]: {
    name: "Time Drains & Diversions",
    shortName: "Drains",
    description: "Neither urgent nor important. Fine to let go.",
  },
};

/** Returns an object that maps each zone to `getValue(zone)`. */
export function mapZones(getValue) {
  return Object.fromEntries(ZONES.map((zone) => [zone, getValue(zone)]));
}
