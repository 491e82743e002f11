import { useDeferredValue, useMemo, useState } from 'react';
import type { CountedVehicles } from '../domain/fleet/countedVehicles';
import {
  filterFleet,
  NO_FILTER,
  type FilteredFleet,
  type FleetFilter,
} from '../domain/fleet/fleetFilter';
import { FLEET_CONTROLS_FROM, rankFleet, type FleetOrder } from '../domain/fleet/fleetOrder';
import { VERDICTS, type Verdict } from '../domain/verdict/verdict';
import { useCountedVehicles } from './useCountedVehicles';

export interface FleetList extends CountedVehicles, FilteredFleet {
  isFleet: boolean;
  worst: Verdict | undefined;
  filter: FleetFilter;
  changeFilter: (change: Partial<FleetFilter>) => void;
  order: FleetOrder;
  setOrder: (order: FleetOrder) => void;
}

/** The home's vehicles as the user has sorted and filtered them. They stand still while `held`. */
export function useFleetList(held: boolean): FleetList {
  const { counted, pending, now } = useCountedVehicles(held);
  const isFleet = counted.length >= FLEET_CONTROLS_FROM;
  const [filter, setFilter] = useState(NO_FILTER);
  const [chosenOrder, setOrder] = useState<FleetOrder>('urgency');
  const order = isFleet ? chosenOrder : 'urgency';
  const applied = useDeferredValue(isFleet ? filter : NO_FILTER);

  const ranked = useMemo(() => rankFleet(counted, now, order), [counted, now, order]);
  const filtered = useMemo(() => {
    const { listed, totals } = filterFleet(ranked, applied);
    const last = applied.standing
      ? []
      : filterFleet(rankFleet(pending, now, order), applied).listed;
    return { listed: [...listed, ...last], totals };
  }, [ranked, pending, now, order, applied]);

  return {
    ...filtered,
    counted,
    pending,
    isFleet,
    worst: VERDICTS.find((worst) => ranked.some(({ verdict }) => verdict === worst)),
    filter,
    changeFilter: (change) => setFilter((last) => ({ ...last, ...change })),
    order,
    setOrder,
  };
}
