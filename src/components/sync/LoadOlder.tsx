import type { ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { SubmitFooter } from '../form/SubmitFooter';
import { Stack } from '../ui/Layout';

/** Ends a list whose older part is on the server. */
export function LoadOlder({ label, action }: { label: string; action: Action<[]> }): ReactElement {
  return (
    <Stack>
      <SubmitFooter kind="quiet" label={label} action={action} />
    </Stack>
  );
}
