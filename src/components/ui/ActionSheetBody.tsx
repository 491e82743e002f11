import type { ReactElement, ReactNode } from 'react';
import type { Action } from '../../hooks/useAction';
import { useWording } from '../../hooks/useWording';
import { FailureBanner } from './Banner';
import { Button } from './Button';
import { SheetBody, useSheetLock } from './Sheet';

interface ActionSheetBodyProps {
  action: Action<[]>;
  label: string;
  danger?: boolean;
  onCancel: () => void;
  children: ReactNode;
}

/**
 * The content of a sheet that ends in Cancel and one action, with that action's failure. An action
 * that has begun cannot be called back, so the sheet stays until it ends.
 */
export function ActionSheetBody({
  action,
  label,
  danger,
  onCancel,
  children,
}: ActionSheetBodyProps): ReactElement {
  const t = useWording();
  useSheetLock(action.busy);
  return (
    <SheetBody
      buttons={[
        <Button
          key="cancel"
          kind="secondary"
          label={t.common.cancel}
          disabled={action.busy}
          onPress={onCancel}
        />,
        <Button
          key="act"
          kind={danger ? 'danger' : 'primary'}
          label={label}
          busy={action.busy}
          onPress={action.run}
        />,
      ]}
    >
      <FailureBanner failure={action.failure} />
      {children}
    </SheetBody>
  );
}
