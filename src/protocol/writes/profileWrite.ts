import { profileEditSchema, type ProfileEdit } from '../../domain/records/profile';
import type { WriteShape } from './writeRule';

/** The one write that is about no vehicle. */
export const PROFILE_WRITE: WriteShape<ProfileEdit> = {
  data: () => profileEditSchema,
};
