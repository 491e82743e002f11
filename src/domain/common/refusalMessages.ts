// The dictionaries quote these. They stand apart from the rules, so that the first screen loads none.
export const START_STOP_REFUSAL = 'Start-stop vehicles are not supported';
export const SENSOR_TAKEN_REFUSAL = 'Sensor registered to another account';
