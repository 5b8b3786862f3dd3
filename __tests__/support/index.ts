export { createFakeServices } from '@/dev/services';

export * from './api';
export * from './apiUrl';
export * from './FakeWebSocket';
export * from './network';
export * from './render';
export * from './users';
