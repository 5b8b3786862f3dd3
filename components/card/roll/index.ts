export { CentreRoll } from './CentreRoll';
