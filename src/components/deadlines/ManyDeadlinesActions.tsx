import { useState, type ReactElement } from 'react';
import { may } from '../../domain/access/rights';
import type { VehicleDeadline } from '../../domain/fleet/acrossFleet';
import { deadlineFieldsSchema } from '../../domain/records/deadline';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { completeDeadlines, deleteDeadlines, moveDeadlines } from '../../store/deadlineActions';
import { showToast, toastIfFails } from '../../store/toastStore';
import { DateField } from '../form/Fields';
import { ActionSheetBody } from '../ui/ActionSheetBody';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Columns } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

type ManyAction = 'delete' | 'move' | 'complete';

interface ManyDeadlinesProps {
  chosen: readonly VehicleDeadline[];
  /** What the search leaves in the list. */
  listed: readonly VehicleDeadline[];
  onChoose: (entries: readonly VehicleDeadline[]) => void;
  onFinished: () => void;
}

export function ManyDeadlinesActions({
  chosen,
  listed,
  onChoose,
  onFinished,
}: ManyDeadlinesProps): ReactElement {
  const { deadlines: t, common, fleet } = useWording();
  const profile = useAccountStore((state) => state.profile);
  const [asked, setAsked] = useState<ManyAction>();
  const close = (): void => setAsked(undefined);
  const isDeletable = ({ vehicle }: VehicleDeadline): boolean =>
    may(profile, 'changeAnyDeadline', vehicle);
  const deletable = chosen.filter(isDeletable);
  const withListed = [...new Set([...chosen, ...listed])];
  const allChosen = withListed.length === chosen.length;

  function begin(action: ManyAction): void {
    if (chosen.length === 0) showToast(t.selectFirst);
    else if (action === 'complete') toastIfFails(completeDeadlines(chosen).then(onFinished));
    else if (action === 'delete' && deletable.length === 0) showToast(t.noneDeletable);
    else setAsked(action);
  }
  return (
    <>
      <Columns gap="tight">
        <Button
          kind="secondary"
          label={allChosen ? fleet.selectNone : fleet.selectAll(listed.length)}
          onPress={() => onChoose(allChosen ? [] : withListed)}
        />
        {withListed.some(isDeletable) && (
          <Button kind="danger" label={common.delete} onPress={() => begin('delete')} />
        )}
        <Button kind="secondary" label={t.move} onPress={() => begin('move')} />
        <Button label={t.markManyDone} onPress={() => begin('complete')} />
      </Columns>
      <Sheet title={t.moveMany(chosen.length)} open={asked === 'move'} onClose={close}>
        <MoveForm chosen={chosen} onCancel={close} onFinished={onFinished} />
      </Sheet>
      <ConfirmSheet
        danger
        title={t.deleteMany(deletable.length)}
        effect={t.deleteManyEffect}
        confirmLabel={common.delete}
        onConfirm={() => deleteDeadlines(deletable).then(onFinished)}
        open={asked === 'delete'}
        onClose={close}
      />
    </>
  );
}

const moveSchema = deadlineFieldsSchema.pick({ dueDate: true });

function MoveForm({
  chosen,
  onCancel,
  onFinished,
}: Pick<ManyDeadlinesProps, 'chosen' | 'onFinished'> & { onCancel: () => void }): ReactElement {
  const t = useWording();
  const form = useDraftForm({
    schema: moveSchema,
    initial: { dueDate: chosen[0]?.deadline.dueDate ?? '' },
    save: ({ dueDate }) => moveDeadlines(chosen, dueDate).then(onFinished),
  });
  return (
    <ActionSheetBody action={form.submit} label={t.deadlines.move} onCancel={onCancel}>
      <DateField form={form} name="dueDate" label={t.field.dueDate} rule={t.rule.dueDate} />
    </ActionSheetBody>
  );
}
