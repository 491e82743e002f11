import { createListeners } from '../../src/lib/listeners';
import type { SensorLink } from '../../src/services/sensor/sensorLink';

/** A link to any sensor, whose frames arrive only when its holder sends them. */
export class HandFedLink implements SensorLink {
  private readonly frames = createListeners<Uint8Array>();
  private onConnect = (): void => undefined;
  readonly onFrame = this.frames.add;
  readonly send = this.frames.emit;

  onDrop: SensorLink['onDrop'] = () => () => undefined;
  isPermitted: SensorLink['isPermitted'] = async () => true;
  scan: SensorLink['scan'] = async () => [];
  connect: SensorLink['connect'] = async () => this.onConnect();
  disconnect: SensorLink['disconnect'] = async () => undefined;

  nextConnection(): Promise<void> {
    return new Promise((resolve) => (this.onConnect = resolve));
  }
}
