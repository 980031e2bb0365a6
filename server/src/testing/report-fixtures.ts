import { parse } from 'csv-parse/sync';
import type { Client } from './client';

/** Attendance as CSV for the test server's first week, unless `fields` say otherwise. */
export const exportReport = (
  person: Client,
  location: { id: string },
  fields: object = {},
) =>
  person.send('POST', '/reports', {
    type: 'attendance',
    from: '2027-02-08',
    to: '2027-02-14',
    location_ids: [location.id],
    format: 'csv',
    ...fields,
  });

export const csvRecords = (file: Buffer, delimiter = ',') =>
  parse<Record<string, string>>(file, { bom: true, columns: true, delimiter });

/** The rows of every table of a printable report, as "cell | cell". */
export const printedRows = (file: Buffer) =>
  [...file.toString().matchAll(/<tr[^>]*>(<td.*?)<\/tr>/gs)].map(([, cells]) =>
    cells!
      .replaceAll('</td><td', '</td> | <td')
      .replaceAll('<small>', ' / ')
      .replace(/<[^>]+>/g, ''),
  );
