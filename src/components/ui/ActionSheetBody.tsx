import type { ReactElement, ReactNode } from 'react';
import type { Action } from '../../hooks/useAction';
import { useWording } from '../../hooks/useWording';
import { FailureBanner } from './Banner';
import { Button } from './Button';
import { SheetBody } from './Sheet';

interface ActionSheetBodyProps {
  action: Action<[]>;
  label: string;
  danger?: boolean;
  onCancel: () => void;
  children: ReactNode;
}

/** The content of a sheet that ends in Cancel and one action, with that action's failure. */
export function ActionSheetBody({
  action,
  label,
  danger,
  onCancel,
  children,
}: ActionSheetBodyProps): ReactElement {
  const t = useWording();
  return (
    <SheetBody
      buttons={[
        <Button key="cancel" kind="secondary" label={t.common.cancel} onPress={onCancel} />,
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
