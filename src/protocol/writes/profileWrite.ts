import { profileEditSchema, type ProfileEdit } from '../../domain/records/profile';
import type { WriteShape } from './writeRule';

/**
 * The one write that is about no vehicle. It never waits for a newer server: the phone sends its
 * time zone unasked, which must not hold up the queue, and again until a server has kept it.
 */
export const PROFILE_WRITE: WriteShape<ProfileEdit> = {
  data: () => profileEditSchema,
};
