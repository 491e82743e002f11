import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, RefreshControl } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { memoryServices } from '../../../test/fakes/memoryServices';
import { VehicleStory } from '../../../test/support/vehicleStory';
import { createClient } from '../../data/client';
import { client, showClient } from '../../store/clientStore';
import { saveChanges, syncNow } from '../../store/syncActions';
import { speak, useToastStore } from '../../store/toastStore';
import { AlertCard } from '../alerts/AlertCard';
import { ErrorBoundary } from '../ErrorBoundary';
import { SyncedList } from '../sync/SyncedList';
import { FailureBanner } from '../ui/Banner';
import { Toast } from '../ui/Toast';

// What a browser cannot show: haptics, pulling to refresh, and speech.
jest.mock('expo-haptics');
jest.mock('../../store/syncActions', () => ({
  hasPending: () => false,
  saveChanges: jest.fn(async () => undefined),
  syncNow: jest.fn(async () => undefined),
}));

showClient(createClient(memoryServices({ url: '', fetch })));

const insets = { top: 0, left: 0, right: 0, bottom: 0 };
const wrapper = (props: object) => <SafeAreaInsetsContext value={insets} {...props} />;

beforeEach(() => void jest.useFakeTimers().clearAllMocks());

beforeEach(() => useToastStore.setState(useToastStore.getInitialState()));

test('acknowledging an alert saves it, and is felt', async () => {
  const { vehicle } = new VehicleStory().read(0, { socPct: 40 });
  const {
    id,
    alerts: [alert],
  } = vehicle;
  client().stores.account.setState({ vehicles: new Map([[id, vehicle]]) });
  render(<AlertCard vehicleId={id} alert={alert} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Acknowledge' })));

  expect(saveChanges).toHaveBeenCalledWith([
    {
      type: 'alert.acknowledge',
      vehicleId: id,
      data: { type: 'lowCharge', seenAt: alert.lastSeenAt },
    },
  ]);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('pulling a list down syncs', async () => {
  render(<SyncedList data={[]} renderItem={() => null} />);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('errors and new alerts are spoken', () => {
  render(
    <>
      <FailureBanner failure="busy" />
      <Toast />
    </>,
    { wrapper },
  );
  act(() => speak('Van: Deep discharge'));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Sensor busy, retry'],
    ['Van: Deep discharge'],
  ]);
});

test('a screen that crashes offers a retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <FailureBanner failure="busy" />;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
    { wrapper },
  );
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Sensor busy, retry')).toBeTruthy();
});
