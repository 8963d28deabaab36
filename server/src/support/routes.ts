import type { Endpoint } from '../http/endpoint';

export const supportEndpoints: Endpoint[] = [];
