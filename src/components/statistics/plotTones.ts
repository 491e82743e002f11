import type { Plot } from '../../domain/charts/plots';
import type { Tone } from '../../lib/theme';

export const PLOT_TONES: Record<Plot['topic'], Tone> = {
  charge: 'good',
  health: 'health',
  restingVoltage: 'voltage',
  chargingVoltage: 'voltage',
  crankVoltage: 'voltage',
};
