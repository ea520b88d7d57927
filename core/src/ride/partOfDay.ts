/** In local time. It names a ride that has no other name. */
export function partOfDay(
  at: number,
): "morning" | "afternoon" | "evening" | "night" {
  const hour = new Date(at).getHours();
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}
