import { USUAL_DEADLINES, type DeadlineTitles } from '../domain/fleetFile/fleetColumns';
import { comparableName } from '../domain/fleetFile/matching/vehicleMarks';
import type { ImportContext } from '../domain/fleetFile/previewImport';
import { DICTIONARIES, type Dictionary } from './dictionaries';

function titlesIn({
  field: { inspection, insurance, service, title },
}: Dictionary): DeadlineTitles {
  return { inspection, insurance, service, untitled: title };
}

/** The titles that an import gives to deadlines, and how it knows them again in another language. */
export function deadlineTitling(
  dictionary: Dictionary,
): Pick<ImportContext, 'titles' | 'titleKey'> {
  const meaningOf = new Map(
    Object.values(DICTIONARIES).flatMap((other) =>
      [...USUAL_DEADLINES, 'untitled' as const].map((meaning) => [
        comparableName(titlesIn(other)[meaning]),
        meaning,
      ]),
    ),
  );
  return {
    titles: titlesIn(dictionary),
    titleKey: (title) => meaningOf.get(comparableName(title)) ?? comparableName(title),
  };
}
