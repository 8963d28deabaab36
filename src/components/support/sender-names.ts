export const SENDER_NAMES = { practitioner: 'You', support: 'Loupe support' };
