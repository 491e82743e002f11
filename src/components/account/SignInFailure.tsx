import type { ReactElement } from 'react';
import type { Failure } from '../../domain/common/failure';
import { useWording } from '../../hooks/useWording';
import { refusalText } from '../../i18n/refusalText';
import { useSignInStore } from '../../store/signInStore';
import { Banner, FailureBanner } from '../ui/Banner';

interface SignInFailureProps {
  failure: Failure | null;
  /** It is a request for a code that failed, and not a try at one. */
  asking?: boolean;
}

/** A failure with what the server added: how long to wait, or that the code is used up. */
export function SignInFailure({ failure, asking }: SignInFailureProps): ReactElement {
  const t = useWording();
  const refusal = useSignInStore((state) => state.refusal);
  if (refusal?.reason !== failure) return <FailureBanner failure={failure} />;
  const detail = asking && failure === 'tooManyRequests' ? t.welcome.lastCodeWorks : undefined;
  return <Banner title={refusalText(t, refusal)} detail={detail} />;
}
