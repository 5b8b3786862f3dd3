export * from './ConfirmSheet';
export * from './OptionSheet';
export * from './Sheet';
