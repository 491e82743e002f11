import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function ReportScreen(): ReactElement {
  return <Screen onBack={useNavigation().goBack}>{null}</Screen>;
}
