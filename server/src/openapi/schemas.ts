import { refusalSchema } from '@loupe/domain/api/refusal';
import { authFrameSchema, clientEventSchemas } from '@loupe/domain/api/socket-events';
import { slotSchema } from '@loupe/domain/availability/schemas';
import { bookingSchema } from '@loupe/domain/bookings/schemas';
import { messageSchema } from '@loupe/domain/chat/schemas';
import { patientSchema } from '@loupe/domain/patients/schemas';
import { medicineLineSchema, prescriptionSchema } from '@loupe/domain/prescriptions/schemas';
import { practitionerSchema, publicPractitionerSchema } from '@loupe/domain/profile/schemas';
import { ticketSchema } from '@loupe/domain/support/schemas';
import { officeWithdrawalSchema, withdrawalSchema } from '@loupe/domain/wallet/schemas';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** The records that replies refer to by name, so that a generated client has one type for each. */
const NAMED_SCHEMAS: Record<string, z.ZodType> = {
  Booking: bookingSchema,
  MedicineLine: medicineLineSchema,
  Message: messageSchema,
  OfficeWithdrawal: officeWithdrawalSchema,
  Patient: patientSchema,
  Practitioner: practitionerSchema,
  Prescription: prescriptionSchema,
  PublicPractitioner: publicPractitionerSchema,
  Refusal: refusalSchema,
  Slot: slotSchema,
  Ticket: ticketSchema,
  Withdrawal: withdrawalSchema,
};

export function toInputSchema(schema: z.ZodType): JsonSchema {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

function getSchemaUri(name: string): string {
  return `#/components/schemas/${name}`;
}

/** Collects the reply schemas of an OpenAPI document under `components`. */
export class SchemaComponents {
  readonly #registry = z.registry<{ id: string }>();

  constructor() {
    for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) this.#registry.add(schema, { id });
  }

  /** Returns a reference to `schema`, which is added as `defaultName` unless it has a name. */
  addSchema(schema: z.ZodType, defaultName: string): JsonSchema {
    const id = this.#registry.get(schema)?.id ?? defaultName;
    this.#registry.add(schema, { id });
    return { $ref: getSchemaUri(id) };
  }

  buildSchemas(): Record<string, JsonSchema> {
    const { schemas } = z.toJSONSchema(this.#registry, {
      uri: getSchemaUri,
      // A closed object would make every new field a breaking change for a validating client.
      override: ({ jsonSchema }) => {
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      },
    });
    const components: Record<string, JsonSchema> = {};
    for (const [name, schema] of Object.entries(schemas)) {
      components[name] = { ...schema, $schema: undefined, $id: undefined };
    }
    for (const [event, schema] of Object.entries({
      auth: authFrameSchema,
      ...clientEventSchemas,
    })) {
      components[`Frame.${event}`] = toInputSchema(schema);
    }
    return components;
  }
}
