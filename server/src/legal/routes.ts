import type { Endpoint } from '../http/endpoint';

export const legalEndpoints: Endpoint[] = [];
