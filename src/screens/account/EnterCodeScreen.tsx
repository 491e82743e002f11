import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { SignInFailure } from '../../components/account/SignInFailure';
import { TextField } from '../../components/form/Fields';
import { Button } from '../../components/ui/Button';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { CODE_DIGITS, typedCodeSchema } from '../../domain/account/signInCode';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { FONTS, TYPE_SCALE } from '../../lib/theme';
import { client } from '../../store/clientStore';
import { useSignInStore } from '../../store/signInStore';
import { showToast } from '../../store/toastStore';

const formSchema = z.object({ code: typedCodeSchema });

export function EnterCodeScreen({
  email,
  onBack,
}: {
  email: string;
  onBack(): void;
}): ReactElement {
  const t = useWording();
  const awaited = useSignInStore((state) =>
    state.awaited?.email === email ? state.awaited : null,
  );
  const digits = awaited && CODE_DIGITS[awaited.longCode ? 'long' : 'short'];
  const resend = useAction(() =>
    client()
      .session.requestCode(email)
      .then(() => showToast(t.welcome.resent)),
  );

  return (
    <Screen title={t.welcome.codeTitle} haze="good" onBack={onBack}>
      <ScreenBody>
        <Text tone="second">
          {digits ? t.welcome.codeSent(email, digits) : t.welcome.codeExpected(email)}
        </Text>
        {awaited?.longCode && <Text tone="second">{t.welcome.whyLong}</Text>}
        {/* A new code gets an empty field, without the last one's error. */}
        <CodeForm key={awaited?.askedAt} email={email} digits={digits} />
        <SignInFailure asking failure={resend.failure} />
        <Button kind="quiet" label={t.welcome.resend} busy={resend.busy} onPress={resend.run} />
      </ScreenBody>
    </Screen>
  );
}

/** `digits` is null for a code that was asked for elsewhere. */
function CodeForm({ email, digits }: { email: string; digits: number | null }): ReactElement {
  const t = useWording();
  const form = useDraftForm({
    schema: formSchema,
    initial: { code: '' },
    save: ({ code }) => client().session.signIn(email, code),
  });
  const { run, busy, failure } = form.submit;

  const typed = useWatch({ control: form.control, name: 'code' });
  const code = typedCodeSchema.safeParse(typed).data ?? '';
  // Six digits may be the first half of a long code, and sending them would cost a try.
  const wholeCode = code.length >= (digits ?? CODE_DIGITS.long) && code;
  const submit = useEffectEvent(run);
  useEffect(() => {
    if (wholeCode) void submit();
  }, [wholeCode]);

  const example = '123456789012'.slice(0, digits ?? CODE_DIGITS.short);
  return (
    <>
      <TextField
        form={form}
        name="code"
        label={t.field.code}
        rule={t.rule.code}
        placeholder={example}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.2}
        onSubmitEditing={run}
        style={[
          styles.code,
          digits === CODE_DIGITS.short && styles.spread,
          !typed && styles.example,
        ]}
      />
      <SignInFailure failure={failure} />
      <Button label={t.welcome.verify} busy={busy} onPress={run} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...TYPE_SCALE.title, textAlign: 'center' },
  example: { fontFamily: FONTS.regular },
  spread: { letterSpacing: 10 },
});
