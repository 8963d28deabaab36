import type { Endpoint } from '../http/endpoint';

export const chatEndpoints: Endpoint[] = [];
