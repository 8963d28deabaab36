import { BLANK_CONTENT } from '@loupe/domain/prescriptions/editing';
import { addCalendarDays, getInstantDate } from '@loupe/domain/time/calendar';
import type { User } from '@loupe/server/auth/authenticate';
import { getBooking } from '@loupe/server/bookings/queries';
import type { Context } from '@loupe/server/context';
import { saveDraft } from '@loupe/server/prescriptions/drafts';
import { sharePrescription } from '@loupe/server/prescriptions/sharing';
import { createTemplate } from '@loupe/server/prescriptions/templates';

import type { SeedStep } from './seed';
import { DEMO_TEMPLATES, getDemoTreatment } from './treatments';

const FOLLOW_UP_DAYS = 28;

export function shareDemoPrescription(context: Context, practitioner: User, bookingId: string) {
  const { concern, slot } = getBooking(context, practitioner, bookingId);
  const { id, revision } = saveDraft(context, practitioner, bookingId, {
    ...BLANK_CONTENT,
    ...getDemoTreatment(concern),
    followUpDate: addCalendarDays(getInstantDate(slot.start), FOLLOW_UP_DAYS),
  });
  sharePrescription(context, practitioner, id, revision);
}

export function createTemplateSteps(
  context: Context,
  practitionerId: string,
  now: number,
): SeedStep[] {
  return DEMO_TEMPLATES.map((template) => ({
    at: now,
    run: () => createTemplate(context, practitionerId, template),
  }));
}
