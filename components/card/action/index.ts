export * from './ActionButtons';
export * from './ActionFrame';
export * from './ActionNotice';
export * from './FieldErrorList';
export * from './RecordsActionCard';
