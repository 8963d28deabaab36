import { isPrescriptionDue } from '@loupe/domain/bookings/lifecycle';
import { checkJoin } from '@loupe/domain/bookings/rules';
import { resolveLocalTime } from '@loupe/domain/time/zone';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_LOGINS } from '../../dev/credentials';
import { DEMO_TIME_ZONE } from '../../dev/server/demo/practitioners';
import { seedDemoData } from '../../dev/server/demo/seed';
import { signIn } from '../support/practitioners';
import { setUpServer } from '../support/test-server';

// A slot cannot span midnight, so most of these lie near it.
const START_TIMES = ['00:00', '00:26', '10:07', '18:00', '21:47', '23:41', '23:49', '23:51'];

for (const [index, startTime] of START_TIMES.entries()) {
  test(`demo data that is seeded at ${startTime} has work to do`, async (t) => {
    const server = await setUpServer(t);
    const [hour, minute] = startTime.split(':').map(Number);
    server.setTime(resolveLocalTime(`2027-03-0${index + 1}`, hour * 60 + minute, DEMO_TIME_ZONE));

    await seedDemoData(server.getContext(), (time) =>
      server.advanceTimeWithoutSweep(time - server.getNow()),
    );

    const practitioner = await signIn(server, TEST_LOGINS[0].phone);
    const { items } = await practitioner.get('/bookings');
    const counts = {
      requests: items.filter(({ status }) => status === 'requested').length,
      joinable: items.filter(
        (booking) => booking.status === 'accepted' && !checkJoin(booking, server.getNow()),
      ).length,
      prescriptionsDue: items.filter(isPrescriptionDue).length,
    };
    assert.deepEqual(counts, { requests: 3, joinable: 1, prescriptionsDue: 1 });
  });
}
