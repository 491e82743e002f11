import { joinTexts } from './defineTexts';
import { accountTexts } from './texts/accountTexts';
import { alertTexts } from './texts/alertTexts';
import { batteryTexts } from './texts/batteryTexts';
import { bluetoothTexts } from './texts/bluetoothTexts';
import { compatibilityTexts } from './texts/compatibilityTexts';
import { deadlineTexts } from './texts/deadlineTexts';
import { fleetTexts } from './texts/fleetTexts';
import { generalTexts } from './texts/generalTexts';
import { importTexts } from './texts/importTexts';
import { notificationTexts } from './texts/notificationTexts';
import { sensorTexts } from './texts/sensorTexts';
import { sharingTexts } from './texts/sharingTexts';
import { statisticsTexts } from './texts/statisticsTexts';
import { teamTexts } from './texts/teamTexts';
import { vehicleFormTexts } from './texts/vehicleFormTexts';
import { verdictTexts } from './texts/verdictTexts';
import { yardTexts } from './texts/yardTexts';

export const DICTIONARIES = joinTexts(
  accountTexts,
  alertTexts,
  batteryTexts,
  bluetoothTexts,
  compatibilityTexts,
  deadlineTexts,
  fleetTexts,
  generalTexts,
  importTexts,
  notificationTexts,
  sensorTexts,
  sharingTexts,
  statisticsTexts,
  teamTexts,
  vehicleFormTexts,
  verdictTexts,
  yardTexts,
);

export type Dictionary = typeof DICTIONARIES.en;
