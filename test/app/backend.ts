// What the Jest environment exposes to app tests as the global `backend`.
export { WebSocket } from 'ws';

export * from '../support/bookings';
export * from '../support/calls';
export * from '../support/practitioners';
export * from '../support/prescriptions';
export * from '../support/test-server';
