export { CentreList } from './CentreList';
export { CentrePickerHeading } from './CentrePickerHeading';
export { CentreSwitcherSheet } from './CentreSwitcherSheet';
export { SwitchCentreButton } from './SwitchCentreButton';
