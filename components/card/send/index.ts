export { SendActionCard } from './SendActionCard';
