import type { ReactElement, ReactNode } from 'react';
import type { Failure } from '../../domain/common/failure';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { stylesFromPalette, usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { RADII, SPACE, type StatusTone } from '../../lib/theme';
import { device } from '../../store/clientStore';
import { Button } from './Button';
import { Captioned } from './Captioned';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface BannerProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: StatusTone;
  children?: ReactNode;
}

/** Something that the user should know now. Screen readers speak it when it appears. */
export function Banner({
  title,
  detail,
  icon = 'warning',
  tone = 'middling',
  children,
}: BannerProps): ReactElement {
  useAnnouncement(title);
  return (
    <Stack
      role="alert"
      style={[
        useStyles().banner,
        { borderColor: usePalette()[tone === 'third' ? 'outline' : tone] },
      ]}
    >
      <Inline>
        <Icon name={icon} tone={tone} />
        <Captioned caption={detail}>
          <Text variant="row">{title}</Text>
        </Captioned>
      </Inline>
      {children}
    </Stack>
  );
}

export function FailureBanner({ failure }: { failure: Failure | null }): ReactElement | null {
  const t = useWording();
  if (!failure) return null;
  return (
    <Banner title={t.failure[failure]}>
      {failure === 'denied' && (
        <Button kind="secondary" label={t.common.openSettings} onPress={device().openSettings} />
      )}
    </Banner>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  banner: {
    padding: SPACE.gap,
    borderRadius: RADII.button,
    borderWidth: 1,
    backgroundColor: palette.card,
  },
}));
