// Preloaded into a built server. It adds the milliseconds in CLOCK_OFFSET_FILE to Date.now().
const { readFileSync } = require('node:fs');

const getRealNow = Date.now;
Date.now = () => getRealNow() + Number(readFileSync(process.env.CLOCK_OFFSET_FILE, 'utf8'));
