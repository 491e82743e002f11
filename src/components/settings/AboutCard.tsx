import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { APP_VERSION } from '../../protocol/versions';
import { openMakerLink } from '../../store/makerLinks';
import { FoldingCard, type FoldProps } from '../ui/FoldingCard';
import { Icon } from '../ui/Icon';
import { ActionRow, Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { HelpRow } from './HelpRow';

const LINK_ROWS = [
  { link: 'support', icon: 'mail' },
  { link: 'privacy', icon: 'shield' },
  { link: 'store', icon: 'download' },
] as const;

export function AboutCard(fold: FoldProps): ReactElement {
  const { about } = useWording();
  const navigation = useNavigation();
  return (
    <FoldingCard {...fold} icon="info" title={about.title} summary={about.version(APP_VERSION)}>
      <HelpRow />
      {LINK_ROWS.map(({ link, icon }) => (
        <Touchable key={link} role="link" onPress={() => openMakerLink(link)}>
          <Row icon={icon} label={about[link]}>
            <Icon name="link" tone="third" size={18} />
          </Row>
        </Touchable>
      ))}
      <ActionRow
        icon="report"
        label={about.licences}
        onPress={() => navigation.navigate('Licences')}
      />
    </FoldingCard>
  );
}
