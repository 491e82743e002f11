import type { ReactNode } from 'react';
import type { CatalogEntry } from '../../domain/records/catalogEntry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWording } from '../../hooks/useWording';
import { Banner } from '../ui/Banner';
import { Card, CardHead } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Inline } from '../ui/Layout';

interface CompatibilityResultProps {
  startStop: boolean;
  /** Undefined until the catalog has answered. */
  entries: readonly CatalogEntry[] | undefined;
}

export function CompatibilityResult({ startStop, entries }: CompatibilityResultProps): ReactNode {
  const { compatibility, rowFault } = useWording();
  useAnnouncement(entries?.map(({ batteryCode }) => batteryCode).join(', '));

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
  if (entries?.length === 0) {
    return <Banner icon="info" tone="good" title={compatibility.noMatch} />;
  }
  return entries?.map(({ id, batteryCode, yearFrom, yearTo, kitFits }) => (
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
