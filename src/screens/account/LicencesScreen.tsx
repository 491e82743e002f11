export function LicencesScreen(): null {
  return null;
}
