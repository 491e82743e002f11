import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { emailSchema, textSchema } from '../../domain/common/fields';
import { LONGEST_DISPLAY_NAME } from '../../domain/records/profile';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { useAccountStore } from '../../store/clientStore';
import { grantAccess, withdrawAccess, type Access } from '../../store/sharingActions';
import { changeProfile } from '../../store/syncActions';
import { showToast } from '../../store/toastStore';
import { DraftBanner } from '../form/DraftBanner';
import { EmailField, TextField } from '../form/Fields';
import { ActionSheetBody } from '../ui/ActionSheetBody';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface InviteProps extends SheetControl {
  vehicleIds: string[];
  role?: Access['role'];
  /** The address that loses this access once the new one is invited. */
  inPlaceOf?: string;
}

export function InviteSheet(props: InviteProps): ReactElement {
  const t = useWording();
  const { length } = props.vehicleIds;
  const invite =
    props.role === 'manager'
      ? t.people.addManager
      : detailLine([t.sharing.inviteTitle, length > 1 && t.common.vehicles(length)]);
  return (
    <Sheet
      title={props.inPlaceOf ? t.people.handOver : invite}
      open={props.open}
      onClose={props.onClose}
    >
      <InviteForm {...props} />
    </Sheet>
  );
}

function InviteForm({
  vehicleIds,
  role = 'viewer',
  inPlaceOf,
  onClose,
}: InviteProps): ReactElement {
  const t = useWording();
  const [ownName] = useState(() => useAccountStore.getState().profile.displayName);
  const unmailed = role === 'manager' ? t.people.isManager : t.sharing.alreadyMember;
  const form = useDraftForm({
    draft: `invite/${role}/${inPlaceOf}/${vehicleIds.join()}`,
    schema: z.object({
      displayName: textSchema(1, LONGEST_DISPLAY_NAME),
      email: emailSchema.refine((email) => email !== inPlaceOf),
    }),
    initial: { displayName: ownName, email: '' },
    async save({ displayName, email }) {
      if (!ownName) await changeProfile({ displayName });
      const mailed = await grantAccess(email, { role, vehicleIds });
      if (inPlaceOf) {
        await withdrawAccess(inPlaceOf, { role, vehicleIds });
        showToast(t.people.handedOver(inPlaceOf, email));
      } else {
        showToast((mailed ? t.sharing.invited : unmailed)(email));
      }
      onClose();
    },
  });
  const rights = role === 'manager' ? t.people.managerRights : t.sharing.viewerRights;
  return (
    <ActionSheetBody
      action={form.submit}
      label={inPlaceOf ? t.people.handOverConfirm : t.sharing.send}
      onCancel={onClose}
    >
      <DraftBanner form={form} />
      <Text tone="second">{inPlaceOf ? t.people.handOverEffect(inPlaceOf) : rights}</Text>
      <EmailField form={form} />
      {!ownName && (
        <TextField
          form={form}
          name="displayName"
          label={t.field.displayName}
          rule={t.sharing.nameRule}
          placeholder={t.sharing.nameExample}
          autoComplete="name"
          autoCapitalize="words"
          hint={t.sharing.nameFirst}
        />
      )}
    </ActionSheetBody>
  );
}
