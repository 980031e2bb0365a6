import {
  clocked,
  newClockEvent,
  shift,
  shiftQuery,
  workingCount,
} from '@shift-staff/core/attendance/schemas';
import { idParams, pageOf } from '@shift-staff/core/shared/schemas';
import { requireOwner, requireRole } from '../../platform/access';
import type { Services } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/paging';
import { closeForgottenShifts } from './auto-close';
import { recordClockEvent } from './clocking';
import { countWorking, listShifts } from './shift-queries';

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
      const asksForOthers =
        query.user !== undefined && query.user !== actor.user.id;
      const { role, location } = requireRole(
        actor,
        query.location,
        asksForOthers ? 'manager' : 'staff',
      );
      const user = role === 'staff' ? actor.user.id : query.user;
      await closeForgottenShifts(services);
      return listShifts(services.db, { ...query, user }, location.timezone);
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
      return wholeList(await countWorking(services.db, params.id));
    },
  );
}
