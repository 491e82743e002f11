import type { ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** A screen's main button, under the reason why it last failed. */
export function SubmitFooter({
  label,
  action,
}: {
  label: string;
  action: Action<[]>;
}): ReactElement {
  return (
    <>
      <FailureBanner failure={action.failure} />
      <Button label={label} busy={action.busy} onPress={action.run} />
    </>
  );
}
