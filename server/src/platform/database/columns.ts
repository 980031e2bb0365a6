import { toIso } from '@shift-staff/core/shared/time';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as ISO 8601 text, as the API has it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: toIso,
});
