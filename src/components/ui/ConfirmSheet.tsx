import type { ReactElement, ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { ActionSheetBody } from './ActionSheetBody';
import type { IconName } from './Icon';
import { ActionRow } from './Row';
import { Sheet, type SheetControl } from './Sheet';
import { Text } from './Text';

interface Question {
  /** What confirming does. */
  effect: string;
  confirmLabel: string;
  danger?: boolean;
  onConfirm: () => Promise<unknown>;
  /** Warnings. They come first, so that a small screen cannot hide them. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  open,
  onClose,
  ...question
}: Question & SheetControl & { title: string }): ReactElement {
  return (
    <Sheet title={title} open={open} onClose={onClose}>
      <Confirmation
        {...question}
        onConfirm={() => question.onConfirm().then(onClose)}
        onCancel={onClose}
      />
    </Sheet>
  );
}

/** For a sheet that is open already: iOS hides a second one that opens over it. */
export function Confirmation({
  effect,
  confirmLabel,
  danger,
  onConfirm,
  onCancel,
  children,
}: Question & { onCancel: () => void }): ReactElement {
  return (
    <ActionSheetBody
      action={useAction(onConfirm)}
      label={confirmLabel}
      danger={danger}
      onCancel={onCancel}
    >
      {children}
      <Text tone="second">{effect}</Text>
    </ActionSheetBody>
  );
}

type ConfirmRowProps = Omit<Question, 'confirmLabel'> & {
  label: string;
  icon: IconName;
  title?: string;
};

/** A row that asks before it acts. */
export function ConfirmRow({
  label,
  icon,
  title = `${label}?`,
  ...question
}: ConfirmRowProps): ReactElement {
  const [sheet, ask] = useSheet();
  return (
    <>
      <ActionRow
        label={label}
        icon={icon}
        tone={question.danger ? 'critical' : undefined}
        onPress={ask}
      />
      <ConfirmSheet {...sheet} {...question} title={title} confirmLabel={label} />
    </>
  );
}
