import { useEffect, useState, type ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import type { Write } from '../../protocol/write';
import { useAccountStore } from '../../store/clientStore';
import { hasPending } from '../../store/syncActions';
import { Chip } from '../ui/Chip';

/** On a good link a write is sent sooner than this, and the chip would only flash. */
const SLOW_SYNC_MS = 3000;

interface PendingChipProps {
  /** Without one, the chip is about the profile. */
  vehicleId?: string;
  /** Narrows it to some of the vehicle's writes. */
  about?: (write: Write) => boolean;
}

export function PendingChip({ vehicleId, about }: PendingChipProps): ReactElement | null {
  const pending = useAccountStore((state) =>
    hasPending(state, (write) => write.vehicleId === vehicleId && (about?.(write) ?? true)),
  );
  return pending ? <WaitingChip /> : null;
}

function WaitingChip(): ReactElement | null {
  const t = useWording();
  const online = useAccountStore(({ link }) => link === 'online');
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_SYNC_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow || !online ? <Chip icon="pending" label={t.sync.pending} /> : null;
}
