export { HelpAnswerCard } from './HelpAnswerCard';
export { HelpArticleList } from './HelpArticleList';
export { HelpSearchForm } from './HelpSearchForm';
export { HelpSearchResult } from './HelpSearchResult';
export { TicketOffer } from './TicketOffer';
