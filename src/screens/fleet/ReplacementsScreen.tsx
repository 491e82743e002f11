export function ReplacementsScreen(): null {
  return null;
}
