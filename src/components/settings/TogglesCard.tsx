import type { ReactElement, ReactNode } from 'react';
import { wantsTopic, type NotifyTopic } from '../../domain/records/profile';
import { useWording } from '../../hooks/useWording';
import { useAccountStore } from '../../store/clientStore';
import { changeProfile } from '../../store/syncActions';
import { FoldingCard, type FoldProps } from '../ui/FoldingCard';
import type { IconName } from '../ui/Icon';
import { SwitchRow } from '../ui/SwitchRow';
import { PermissionBanner } from './PermissionBanner';

interface TogglesCardProps<Topic> extends FoldProps {
  icon: IconName;
  title: string;
  topics: readonly Topic[];
  labelOf: (topic: Topic) => string;
  children?: ReactNode;
}

export function TogglesCard<Topic extends NotifyTopic>({
  topics,
  labelOf,
  children,
  ...card
}: TogglesCardProps<Topic>): ReactElement {
  const t = useWording();
  const profile = useAccountStore((state) => state.profile);
  const wanted = topics.filter((topic) => wantsTopic(profile, topic));
  return (
    <FoldingCard {...card} summary={t.settings.togglesOn(wanted.length, topics.length)}>
      <PermissionBanner />
      {topics.map((topic) => (
        <SwitchRow
          key={topic}
          label={labelOf(topic)}
          value={wanted.includes(topic)}
          save={(on) => changeProfile({ notifyPrefs: { [topic]: on } })}
        />
      ))}
      {children}
    </FoldingCard>
  );
}
