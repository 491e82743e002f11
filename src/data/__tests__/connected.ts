import { expect } from 'vitest';
import { encodeFrame } from '../../../test/fakes/frames';
import { sensorBench } from '../../../test/support/sensorBench';
import type { Alert } from '../../domain/records/alert';
import type { VehicleFields } from '../../domain/records/vehicleFields';
import type { Frame } from '../../domain/sensor/frame';
import { findingsOf } from '../../domain/verdict/verdict';
import type { Change, WriteData } from '../../protocol/write';

function describeAlert({ type, basis, state, briefDip, withdrawnFor, recoveredAt }: Alert) {
  const ending = withdrawnFor ?? (state === 'open' && recoveredAt !== null ? 'recovered' : state);
  return `${basis === 'charger' ? 'chargerOver' : type} ${briefDip ? 'dip' : ending}`;
}

/** A new vehicle whose sensor sends a frame a second. */
export async function connected(fields: Partial<VehicleFields> = {}) {
  let time = Date.UTC(2027, 0, 1);
  const { phone, vehicleId, send, disconnect } = await sensorBench(() => time, fields);
  return {
    phone,
    vehicleId,
    async reconnect(afterMs = 0) {
      await disconnect();
      time += afterMs;
    },
    async write<Type extends keyof WriteData>(type: Type, data: WriteData[Type]) {
      await phone.submit({ type, vehicleId, data } as Change);
    },
    /** Holds the values for so many seconds after their first frame. */
    async send(voltageMv: number, values: Partial<Frame> = {}, seconds = 0) {
      for (let second = 0; ; second++) {
        time += 1000;
        const live = await send(encodeFrame({ voltageMv, ...values }));
        if (second === seconds) {
          return {
            ...live,
            status: live.vehicle!.battery.latest!.alternator,
            reading: live.vehicle!.battery.latest!,
          };
        }
      }
    },
    /** As the server has it, which must be what the phone showed before it synced. */
    async synced() {
      const shown = phone.client.stores.live.getState().vehicle!;
      await disconnect();
      const vehicle = phone.replica.vehicle(vehicleId);
      const summary = ({ alerts }: typeof vehicle) => alerts.map(describeAlert);
      expect([summary(vehicle), vehicle.battery.latest]).toEqual([
        summary(shown),
        shown.battery.latest,
      ]);
      return {
        ...vehicle,
        alerts: summary(vehicle),
        status: vehicle.battery.latest?.alternator,
        state: vehicle.battery.activity?.state,
        findings: findingsOf(vehicle, time),
        vehicle,
      };
    },
  };
}
