import type { ReactElement } from 'react';
import { countBatteries, distinctIn, type OrderLine } from '../../domain/fleet/replacements';
import { modelNameOf } from '../../domain/records/vehicle';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { Card, CardHead } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function OrderCard({
  lines,
  loading,
}: {
  lines: readonly OrderLine[];
  loading: boolean;
}): ReactElement {
  const { replacements } = useWording();
  const due = lines.flatMap((line) => line.due);
  const batteries = countBatteries(due);
  return (
    <Card role="group" aria-label={replacements.toOrder}>
      <CardHead
        icon="checklist"
        title={replacements.toOrder}
        detail={replacements.total(batteries, due.length)}
      />
      <Stack gap="tight">
        {loading ? (
          <Text tone="second">{replacements.lookingUp}</Text>
        ) : (
          lines.map((line) => <LineRow key={line.key} line={line} />)
        )}
      </Stack>
      {batteries > due.length && (
        <Text variant="caption" tone="second">
          {replacements.pairs}
        </Text>
      )}
    </Card>
  );
}

function LineRow({ line }: { line: OrderLine }): ReactElement {
  const { replacements, format } = useWording();
  const capacity = distinctIn(line, ({ capacityAh }) => capacityAh && `${capacityAh}\u00a0Ah`).join(
    ' / ',
  );
  return (
    <Row
      label={line.code ?? (capacity || replacements.unknownSize)}
      detail={detailLine([line.code && capacity, distinctIn(line, modelNameOf).join(', ')])}
    >
      <Text variant="figure" tabular>{`${format.count(countBatteries(line.due))}\u00a0×`}</Text>
    </Row>
  );
}
