export { FamilyContactSheet } from './FamilyContactSheet';
