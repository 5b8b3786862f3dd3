export { ChildContacts } from './ChildContacts';
export { FamilyDirectory } from './FamilyDirectory';
