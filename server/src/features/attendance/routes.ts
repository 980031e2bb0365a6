import { shiftTrail } from '@shift-staff/core/attendance/correction-schemas';
import {
  clocked,
  newClockEvent,
  personTotal,
  shift,
  shiftQuery,
  totalsQuery,
  workingCount,
} from '@shift-staff/core/attendance/schemas';
import { compareNames } from '@shift-staff/core/shared/order';
import { idParams, pageOf } from '@shift-staff/core/shared/schemas';
import { requireOwner } from '../../platform/access';
import type { Services } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/paging';
import { closeForgottenShifts } from './auto-close';
import { recordClockEvent } from './clocking';
import { readTrail } from './correction-queries';
import { visibleScope } from './scope';
import { countWorking, listShifts, totalsByPerson } from './shift-queries';
import { attachStartRequests } from './start-requests';

export function attendanceRoutes(api: Api, services: Services): void {
  api.post(
    '/clock-events',
    {
      schema: {
        summary: 'Clock in or out on site, at the server’s time',
        'x-access': 'staff',
        body: newClockEvent,
        response: { 200: clocked },
      },
    },
    ({ actor, body }) => recordClockEvent(services, actor, body),
  );

  api.get(
    '/shifts',
    {
      schema: {
        summary:
          'Shifts by their local start date, newest first; staff get only their own',
        'x-access': 'staff',
        querystring: shiftQuery,
        response: { 200: pageOf(shift) },
      },
    },
    async ({ actor, query }) => {
      const scope = visibleScope(actor, query);
      await closeForgottenShifts(services);
      return listShifts(services.db, scope, query);
    },
  );

  api.get(
    '/shifts/:id',
    {
      schema: {
        summary: 'A shift with its clock events and corrections',
        'x-access': 'staff',
        params: idParams,
        response: { 200: shiftTrail },
      },
    },
    async ({ actor, params }) => {
      await closeForgottenShifts(services);
      await attachStartRequests(services.db);
      return readTrail(services.db, actor, params.id);
    },
  );

  api.get(
    '/hours',
    {
      schema: {
        summary:
          'Worked minutes per person for a period; staff get only their own',
        'x-access': 'staff',
        querystring: totalsQuery,
        response: { 200: pageOf(personTotal) },
      },
    },
    async ({ actor, query }) => {
      const scope = visibleScope(actor, query);
      await closeForgottenShifts(services);
      return wholeList(await totalsByPerson(services.db, scope));
    },
  );

  api.get(
    '/businesses/:id/working',
    {
      schema: {
        summary: 'How many people are clocked in at each location',
        'x-access': 'owner',
        params: idParams,
        response: { 200: pageOf(workingCount) },
      },
    },
    async ({ actor, params }) => {
      requireOwner(actor, params.id);
      await closeForgottenShifts(services);
      const counts = await countWorking(services.db, params.id);
      return wholeList(
        counts.sort((one, other) => compareNames(one.name, other.name)),
      );
    },
  );
}
