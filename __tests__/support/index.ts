export { createFakeServices } from '@/dev/services';

export * from './api';
export * from './apiUrl';
export * from './appState';
export * from './buttons';
export * from './FakeWebSocket';
export * from './network';
export * from './render';
export * from './time';
export * from './users';
