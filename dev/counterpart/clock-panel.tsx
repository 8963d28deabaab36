import type { Practitioner } from '@loupe/domain/profile/schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@loupe/domain/time/durations';
import { formatWeekdayDateAndTime } from '@loupe/domain/time/format';
import { toInstant } from '@loupe/domain/time/zone';

import { devRoutes } from '../routes';
import { callRoute } from './api';
import { ActionButton, Panel } from './controls';

const CLOCK_STEPS_MS = {
  '+5 minutes': 5 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+48 hours': 48 * HOUR_MS,
  '+31 days': 31 * DAY_MS,
};

export function ClockPanel({ now, practitioner }: { now: number; practitioner: Practitioner }) {
  return (
    <Panel title="Clock and data">
      <p>
        It is <strong>{formatWeekdayDateAndTime(toInstant(now, practitioner.timeZone))}</strong> on
        the server.
      </p>
      <div className="row">
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <ActionButton
            key={label}
            label={label}
            action={() => callRoute(devRoutes.advanceClock, { body: { durationMs } })}
          />
        ))}
        <ActionButton
          label="Start a visit now"
          action={() =>
            callRoute(devRoutes.startVisit, { body: { practitionerId: practitioner.id } })
          }
        />
        <ActionButton label="Reset the data" action={() => callRoute(devRoutes.resetData, {})} />
      </div>
      <small>
        Starting a visit moves the clock past any visit that is in the way. Resetting signs the app
        out.
      </small>
    </Panel>
  );
}
