import type { ReactElement } from 'react';
import type { DraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

/** Says that a form shows an earlier draft, which could otherwise pass for what is saved. */
export function DraftBanner({
  form,
}: {
  form: Pick<DraftForm<object>, 'restored' | 'discard'>;
}): ReactElement | null {
  const { common } = useWording();
  if (!form.restored) return null;
  return (
    <Row icon="edit" label={common.unsavedDraft}>
      <Button kind="quiet" label={common.discard} onPress={form.discard} />
    </Row>
  );
}
