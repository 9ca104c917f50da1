export function CoverageCard() {
  return null;
}
