import type { ImportChoices } from '../../domain/fleetFile/importChoices';
import type { FleetFile } from '../../store/importActions';

/** The props of each part of the preview that takes a choice from the user. */
export interface Choosing {
  file: FleetFile;
  onChoose: (choice: Partial<ImportChoices>) => void;
}
