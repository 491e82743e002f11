import { useEffect, useState } from 'react';
import type { Failure } from '../domain/common/failure';
import { catalogQueryOf } from '../domain/fleet/replacements';
import type { Vehicle } from '../domain/records/vehicle';
import { lookUpBatteries } from '../store/catalogActions';
import { failureOf } from '../store/clientStore';

const LOOKUPS_AT_ONCE = 6;

export interface CatalogCodes {
  codeOf: (vehicle: Vehicle) => string | null;
  loading: boolean;
  failure: Failure | null;
  retry: () => void;
}

const keyOf = (vehicle: Vehicle): string => JSON.stringify(catalogQueryOf(vehicle));

async function lookUpCode(key: string): Promise<[key: string, code: string]> {
  const codes = (await lookUpBatteries(JSON.parse(key))).entries.map(
    ({ batteryCode }) => batteryCode,
  );
  return [key, [...new Set(codes)].sort().join(' / ')];
}

/** Asks the catalog once for each make, model and year among the vehicles. */
export function useCatalogCodes(vehicles: readonly Vehicle[]): CatalogCodes {
  const [codes, setCodes] = useState<ReadonlyMap<string, string>>(new Map());
  const [failure, setFailure] = useState<Failure | null>(null);
  const missing = new Set(
    vehicles
      .filter(catalogQueryOf)
      .map(keyOf)
      .filter((key) => !codes.has(key)),
  );
  const next = failure ? '' : [...missing].slice(0, LOOKUPS_AT_ONCE).join('\n');

  useEffect(() => {
    if (next === '') return;
    Promise.all(next.split('\n').map(lookUpCode)).then(
      (found) => setCodes((known) => new Map([...known, ...found])),
      (error) => setFailure(failureOf(error)),
    );
  }, [next]);

  return {
    codeOf: (vehicle) => codes.get(keyOf(vehicle)) || null,
    loading: next !== '',
    failure,
    retry: () => setFailure(null),
  };
}
