import { useEffect, type ReactElement } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { textSchema } from '../../domain/common/fields';
import { NOTE_LENGTH, type Alert } from '../../domain/records/alert';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { alertTitle } from '../../i18n/alertText';
import { noteAlert } from '../../store/batteryActions';
import { useAccountStore } from '../../store/clientStore';
import { DraftBanner } from '../form/DraftBanner';
import { TextField } from '../form/Fields';
import { ActionSheetBody } from '../ui/ActionSheetBody';
import { Sheet } from '../ui/Sheet';

interface Noted {
  vehicleId: string;
  alert: Alert;
}

const useNoteStore = create<{ open: boolean; noted?: Noted }>(() => ({ open: false }));
const close = (): void => useNoteStore.setState({ open: false });

export function openNoteSheet(vehicleId: string, alert: Alert): void {
  useNoteStore.setState({ open: true, noted: { vehicleId, alert } });
}

/** Drawn once for a signed-in account, since an alert's card leaves its list as it is acknowledged. */
export function AlertNoteSheet(): ReactElement | null {
  const t = useWording();
  const { open, noted } = useNoteStore();
  useEffect(() => () => useNoteStore.setState({ open: false }, true), []);
  if (!noted) return null;

  return (
    <Sheet title={alertTitle(t, noted.alert)} open={open} onClose={close}>
      <NoteForm {...noted} />
    </Sheet>
  );
}

function NoteForm({ vehicleId, alert }: Noted): ReactElement {
  const { alertNote, common } = useWording();
  const ownId = useAccountStore(({ profile }) => profile.id);
  const form = useDraftForm({
    draft: `note/${alert.id}`,
    schema: z.object({ text: textSchema(0, NOTE_LENGTH) }),
    initial: { text: alert.notes.find(({ by }) => by === ownId)?.text ?? '' },
    save: ({ text }) => noteAlert(vehicleId, alert, text).then(close),
  });

  return (
    <ActionSheetBody action={form.submit} label={common.save} onCancel={close}>
      <DraftBanner form={form} />
      <TextField
        form={form}
        name="text"
        label={alertNote.label}
        rule={alertNote.rule(NOTE_LENGTH)}
        placeholder={alertNote.example}
        autoCapitalize="sentences"
        autoFocus
        multiline
        hint={alertNote.hint}
      />
    </ActionSheetBody>
  );
}
