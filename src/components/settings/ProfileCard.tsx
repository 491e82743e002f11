import type { ReactElement } from 'react';
import { profileFieldsSchema } from '../../domain/records/profile';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { changeProfile } from '../../store/syncActions';
import { showToast } from '../../store/toastStore';
import { DraftBanner } from '../form/DraftBanner';
import { TextField } from '../form/Fields';
import { SubmitFooter } from '../form/SubmitFooter';
import { FoldingCard, type FoldProps } from '../ui/FoldingCard';

const nameSchema = profileFieldsSchema.pick({ displayName: true });

export function ProfileCard(fold: FoldProps): ReactElement {
  const t = useWording();
  const displayName = useAccountStore(({ profile }) => profile.displayName);
  return (
    <FoldingCard
      {...fold}
      icon="person"
      title={t.settings.profile}
      summary={displayName || t.sharing.unnamed}
    >
      <NameForm displayName={displayName} onSaved={fold.onToggle} />
    </FoldingCard>
  );
}

function NameForm({
  displayName,
  onSaved,
}: {
  displayName: string;
  onSaved: () => void;
}): ReactElement {
  const t = useWording();
  const form = useDraftForm({
    draft: 'profile',
    schema: nameSchema,
    initial: { displayName },
    // The whole name, edited or not: another phone may have changed it while this form was open.
    async save(name) {
      await changeProfile(name);
      showToast(t.settings.nameSaved);
      onSaved();
    },
  });
  return (
    <>
      <DraftBanner form={form} />
      <TextField
        placeholder={t.sharing.nameExample}
        form={form}
        name="displayName"
        label={t.field.displayName}
        rule={t.rule.displayName}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit.run}
        hint={t.settings.nameHint}
      />
      <SubmitFooter label={t.common.save} action={form.submit} />
    </>
  );
}
