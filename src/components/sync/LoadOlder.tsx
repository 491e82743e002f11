import type { ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';

/** Ends a list whose older part is on the server. */
export function LoadOlder({ label, action }: { label: string; action: Action<[]> }): ReactElement {
  return (
    <Stack>
      <FailureBanner failure={action.failure} />
      <Button kind="quiet" label={label} busy={action.busy} onPress={action.run} />
    </Stack>
  );
}
