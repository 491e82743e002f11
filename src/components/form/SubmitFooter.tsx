import type { ComponentProps, ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** A screen's main button, under the reason why it last failed. */
export function SubmitFooter({
  action,
  ...look
}: Pick<ComponentProps<typeof Button>, 'label' | 'kind' | 'icon'> & {
  action: Action<[]>;
}): ReactElement {
  return (
    <>
      <FailureBanner failure={action.failure} />
      <Button {...look} busy={action.busy} onPress={action.run} />
    </>
  );
}
