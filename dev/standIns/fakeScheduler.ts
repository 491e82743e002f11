import { MemoryScheduler } from '../../test/fakes/memoryScheduler';
import { usePhoneSystem } from './surroundings';

/** The workbench wakes it. Like a phone's, its schedule outlasts the app. */
export const fakeScheduler = new MemoryScheduler();
fakeScheduler.setScheduled = async (taskScheduled) =>
  void usePhoneSystem.setState({ taskScheduled });
