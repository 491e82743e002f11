import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { TextField } from '../../components/form/Fields';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { FailureBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { TYPE_SCALE } from '../../lib/theme';
import type { RouteProps } from '../../navigation/routes';
import { ENDPOINTS } from '../../protocol/endpoints';
import { client } from '../../store/clientStore';
import { showToast } from '../../store/toastStore';

const typedCodeSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .pipe(ENDPOINTS.verifyCode.body.shape.code),
});

export function EnterCodeScreen({ route, navigation }: RouteProps<'EnterCode'>): ReactElement {
  const { email } = route.params;
  const t = useWording();
  const resend = useAction(() =>
    client()
      .session.requestCode(email)
      .then(() => showToast(t.welcome.resent)),
  );
  const form = useDraftForm({
    // Never restored: an old code would be sent at once, and cost a try.
    draft: route.key,
    schema: typedCodeSchema,
    initial: { code: '' },
    save: ({ code }) => client().session.signIn(email, code),
  });

  const typed = useWatch({ control: form.control, name: 'code' });
  const wholeCode = typedCodeSchema.safeParse({ code: typed }).data?.code;
  const submit = useEffectEvent(form.submit.run);
  useEffect(() => {
    if (wholeCode) void submit();
  }, [wholeCode]);

  return (
    <Screen title={t.welcome.codeTitle} haze="good" onBack={navigation.goBack}>
      <ScreenBody>
        <Text tone="second">{t.welcome.codeSent(email, 6)}</Text>
        <TextField
          form={form}
          name="code"
          label={t.field.code}
          rule={t.rule.code}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={form.submit.run}
          style={styles.code}
        />
        <SubmitFooter label={t.welcome.verify} action={form.submit} />
        <Button kind="quiet" label={t.welcome.resend} busy={resend.busy} onPress={resend.run} />
        <FailureBanner failure={resend.failure} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...TYPE_SCALE.title, letterSpacing: 10, textAlign: 'center' },
});
