import type { ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/Notice';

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
      <FailureNotice failure={action.failure} />
      <Button label={label} busy={action.busy} onPress={action.run} />
    </>
  );
}
