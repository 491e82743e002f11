import type { ReactNode } from 'react';
import type { CatalogAnswer } from '../../domain/catalog/matchCatalog';
import { modelsIn } from '../../domain/catalog/suggestNames';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWording } from '../../hooks/useWording';
import { Banner } from '../ui/Banner';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Inline, Stack } from '../ui/Layout';
import { ActionRow } from '../ui/Row';

interface CompatibilityResultProps {
  startStop: boolean;
  /** Undefined until the catalog has answered. */
  answer: CatalogAnswer | undefined;
  onPickModel: (name: string) => void;
}

export function CompatibilityResult({
  startStop,
  answer,
  onPickModel,
}: CompatibilityResultProps): ReactNode {
  const { compatibility, rowFault } = useWording();
  useAnnouncement(answer?.entries.map(({ batteryCode }) => batteryCode).join(', '));

  if (startStop) {
    return (
      <Banner
        icon="critical"
        tone="critical"
        title={compatibility.notCompatible}
        detail={rowFault.startStop}
      />
    );
  }
  if (answer?.sameMake) {
    return (
      <>
        <Banner icon="info" title={compatibility.noMatch} detail={compatibility.otherName} />
        <Stack gap="tight">
          {modelsIn(answer.sameMake).map(({ name, kitFits }) => (
            <ActionRow
              key={name}
              label={name}
              icon={kitFits ? 'check' : 'close'}
              tone={kitFits ? undefined : 'low'}
              detail={kitFits ? compatibility.kitFits : compatibility.kitDoesNotFit}
              onPress={() => onPickModel(name)}
            />
          ))}
        </Stack>
      </>
    );
  }
  if (answer?.entries.length === 0) {
    return <Banner icon="info" tone="good" title={compatibility.noMatch} />;
  }
  return answer?.entries.map(({ id, batteryCode, yearFrom, yearTo, kitFits }) => (
    <Card key={id}>
      <CardHead
        icon="battery"
        title={batteryCode}
        detail={`${compatibility.batteryWithSensor} · ${yearFrom}–${yearTo}`}
      />
      <Inline wrap>
        {kitFits ? (
          <Chip icon="check" tone="good" label={compatibility.kitFits} />
        ) : (
          <Chip icon="close" tone="low" label={compatibility.kitDoesNotFit} />
        )}
      </Inline>
    </Card>
  ));
}
