import type { ReactElement } from 'react';
import type { Failure } from '../../domain/common/failure';
import { useWording } from '../../hooks/useWording';
import { refusalText } from '../../i18n/refusalText';
import { useSignInStore } from '../../store/signInStore';
import { Banner, FailureBanner } from '../ui/Banner';

/** A failure with what the server added: how long to wait, or that the code is used up. */
export function SignInFailure({ failure }: { failure: Failure | null }): ReactElement {
  const t = useWording();
  const refusal = useSignInStore((state) => state.refusal);
  return refusal?.reason === failure ? (
    <Banner title={refusalText(t, refusal)} />
  ) : (
    <FailureBanner failure={failure} />
  );
}
