import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';

interface CaptionedProps extends Pick<ViewProps, 'style'> {
  caption?: string;
  children: ReactNode;
}

/** A title over its small caption, in the room that a row leaves for them. */
export function Captioned({ caption, style, children }: CaptionedProps): ReactElement {
  return (
    <Stack gap="hair" fill style={style}>
      {children}
      {caption ? (
        <Text variant="caption" tone="second">
          {caption}
        </Text>
      ) : null}
    </Stack>
  );
}
