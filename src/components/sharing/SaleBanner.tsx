import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { openMakerLink } from '../../store/makerLinks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** The way on from a sensor that is registered to another account. */
export function SaleBanner(): ReactElement {
  const { sale } = useWording();
  return (
    <Banner icon="help" tone="third" title={sale.title} detail={sale.advice}>
      <Button kind="secondary" label={sale.contact} onPress={() => openMakerLink('support')} />
    </Banner>
  );
}
