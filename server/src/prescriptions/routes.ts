import type { Endpoint } from '../http/endpoint';

export const prescriptionEndpoints: Endpoint[] = [];
