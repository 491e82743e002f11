import { useState, type ReactElement } from 'react';
import licences from '../../../assets/licences.json';
import { FoldingCard } from '../../components/ui/FoldingCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { Text } from '../../components/ui/Text';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';

/** Lets a long name or address wrap after a slash. */
const breakable = (text: string): string => text.replace(/\//g, '/\u200b');

export function LicencesScreen({ navigation }: RouteProps<'Licences'>): ReactElement {
  const { about } = useWording();
  const [openName, setOpenName] = useState<string | null>(null);
  return (
    <Screen title={about.licences} onBack={navigation.goBack}>
      <ScreenList
        header={<Text tone="second">{about.licencesIntro}</Text>}
        data={Object.entries(licences.packages)}
        keyExtractor={([name]) => name}
        rowHeight={72}
        renderItem={({ item: [name, { licence, notice }] }) => (
          <FoldingCard
            icon="report"
            title={breakable(name)}
            summary={licence}
            open={name === openName}
            onToggle={() => setOpenName(name === openName ? null : name)}
          >
            <Text variant="caption" tone="second" selectable>
              {breakable(notice.map((number) => licences.paragraphs[number]).join('\n\n')) ||
                about.noNotice(licence)}
            </Text>
          </FoldingCard>
        )}
      />
    </Screen>
  );
}
