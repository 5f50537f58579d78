import type { Standing } from '../../../shared/rules/participation-steps.ts';
import type { Tone } from '../components/tone.ts';

/** Green only where the organiser has really taken the user on. */
export const STANDING_TONES: Record<Standing, Tone> = {
  accepted: 'success',
  handedOver: 'info',
  registered: 'info',
  mayBeCovered: 'info',
  toRegister: 'warning',
  missed: 'warning',
  rejected: 'neutral',
  withdrawn: 'neutral',
};
