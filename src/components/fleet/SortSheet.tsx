import type { ReactElement } from 'react';
import { FLEET_ORDERS } from '../../domain/fleet/fleetOrder';
import { groupsOf } from '../../domain/fleet/groups';
import { VEHICLE_TYPES } from '../../domain/records/vehicleFields';
import type { FleetList } from '../../hooks/useFleetList';
import { useWording } from '../../hooks/useWording';
import { LabelledPills } from '../form/Labelled';
import { Button } from '../ui/Button';
import { Sheet, SheetBody, type SheetControl } from '../ui/Sheet';

export function SortSheet({ list, ...sheet }: SheetControl & { list: FleetList }): ReactElement {
  const t = useWording();
  return (
    <Sheet title={t.fleet.sortAndFilter} {...sheet}>
      <SheetBody
        buttons={[
          <Button key="show" label={t.fleet.show(list.listed.length)} onPress={sheet.onClose} />,
        ]}
      >
        <Choices {...list} />
      </SheetBody>
    </Sheet>
  );
}

function Choices({ counted, filter, changeFilter, order, setOrder }: FleetList): ReactElement {
  const t = useWording();
  const types = VEHICLE_TYPES.filter((type) => counted.some((vehicle) => vehicle.type === type));
  const groups = groupsOf(counted);
  const ungrouped = counted.some(({ group }) => group === '') ? [''] : [];
  return (
    <>
      <LabelledPills
        label={t.fleet.sortBy}
        options={FLEET_ORDERS}
        textOf={(option) => t.fleet.order[option]}
        value={order}
        onChange={setOrder}
      />
      {types.length > 1 && (
        <LabelledPills
          label={t.field.type}
          options={[null, ...types]}
          textOf={(type) => (type ? t.vehicleType[type] : t.fleet.allTypes)}
          value={filter.type}
          onChange={(type) => changeFilter({ type })}
        />
      )}
      {groups.length > 0 && (
        <LabelledPills
          label={t.field.group}
          options={[null, ...groups, ...ungrouped]}
          textOf={(group) => (group === null ? t.groups.all : group || t.groups.none)}
          value={filter.group}
          onChange={(group) => changeFilter({ group })}
        />
      )}
    </>
  );
}
