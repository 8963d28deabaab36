import type { Endpoint } from '../http/endpoint';

export const callEndpoints: Endpoint[] = [];
