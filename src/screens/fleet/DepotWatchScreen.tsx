export function DepotWatchScreen(): null {
  return null;
}
