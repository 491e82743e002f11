import type { ReactElement } from 'react';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { ENDPOINTS } from '../../protocol/endpoints';
import { shareVehicles } from '../../store/sharingActions';
import { showToast } from '../../store/toastStore';
import { EmailField } from '../form/Fields';
import { ActionSheetBody } from '../ui/ActionSheetBody';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { Text } from '../ui/Text';

type InviteSheetProps = SheetControl & { vehicleIds: readonly string[] };

export function InviteSheet(props: InviteSheetProps): ReactElement {
  const t = useWording();
  const { length } = props.vehicleIds;
  const title =
    length > 1 ? `${t.sharing.inviteTitle} · ${t.common.vehicles(length)}` : t.sharing.inviteTitle;
  return (
    <Sheet title={title} open={props.open} onClose={props.onClose}>
      <InviteForm {...props} />
    </Sheet>
  );
}

function InviteForm({ vehicleIds, onClose }: InviteSheetProps): ReactElement {
  const t = useWording();
  const form = useDraftForm({
    draft: 'invite',
    schema: ENDPOINTS.invite.body,
    initial: { email: '' },
    async save({ email }) {
      await shareVehicles(vehicleIds, email);
      showToast(t.sharing.invited(email));
      onClose();
    },
  });
  return (
    <ActionSheetBody action={form.submit} label={t.sharing.send} onCancel={onClose}>
      <Text tone="second">{t.sharing.viewerRights}</Text>
      <EmailField form={form} />
    </ActionSheetBody>
  );
}
