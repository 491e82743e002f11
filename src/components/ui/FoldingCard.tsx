import type { ReactElement, ReactNode } from 'react';
import { Card, CardHead } from './Card';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Touchable } from './Touchable';

export interface FoldProps {
  open: boolean;
  onToggle: () => void;
}

interface FoldingCardProps extends FoldProps {
  icon: IconName;
  title: string;
  /** The current values, so that a folded card still tells them. */
  summary: string;
  children: ReactNode;
}

export function FoldingCard({
  icon,
  title,
  summary,
  open,
  onToggle,
  children,
}: FoldingCardProps): ReactElement {
  return (
    <Card chosen={open}>
      <Touchable onPress={onToggle} aria-expanded={open}>
        <CardHead icon={icon} title={title} detail={summary}>
          <Icon name={open ? 'up' : 'down'} tone="third" />
        </CardHead>
      </Touchable>
      {open && <Stack gap="tight">{children}</Stack>}
    </Card>
  );
}
