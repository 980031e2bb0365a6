import {
  equipment,
  equipmentChange,
  newEquipment,
  newReading,
  newSafetyCheck,
  reading,
  safetyCheck,
} from '@shift-staff/core/food-safety/schemas';
import {
  idParams,
  locationQuery,
  pageOf,
  pageQuery,
} from '@shift-staff/core/shared/schemas';
import { requireRole } from '../../platform/access';
import type { Services } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/paging';
import {
  addEquipment,
  changeEquipment,
  equipmentFor,
  listEquipment,
} from './equipment';
import { listReadings, logReading } from './readings';
import { listSafetyChecks, logSafetyCheck } from './safety-checks';

export function foodSafetyRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/equipment',
    {
      schema: {
        summary:
          'Fridges and freezers, retired ones too, with the last reading',
        'x-access': 'staff',
        querystring: locationQuery,
        response: { 200: pageOf(equipment) },
      },
    },
    async ({ actor, query }) => {
      requireRole(actor, query.location, 'staff');
      return wholeList(await listEquipment(db, query.location));
    },
  );

  api.post(
    '/equipment',
    {
      schema: {
        summary: 'Add a fridge or freezer',
        'x-access': 'manager',
        body: newEquipment,
        response: { 200: equipment },
      },
    },
    ({ actor, body }) => addEquipment(services, actor, body),
  );

  api.patch(
    '/equipment/:id',
    {
      schema: {
        summary: 'Edit, retire or bring back equipment',
        'x-access': 'manager',
        params: idParams,
        body: equipmentChange,
        response: { 200: equipment },
      },
    },
    ({ actor, params, body }) =>
      changeEquipment(services, actor, params.id, body),
  );

  api.get(
    '/equipment/:id/readings',
    {
      schema: {
        summary: 'Its readings, newest first',
        'x-access': 'staff',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(reading) },
      },
    },
    async ({ actor, params: { id }, query }) => {
      await equipmentFor(db, actor, { id, role: 'staff' });
      return listReadings(db, id, query);
    },
  );

  api.post(
    '/readings',
    {
      schema: {
        summary:
          'Log a temperature; out of range, it needs a note and alerts managers',
        'x-access': 'staff',
        body: newReading,
        response: { 200: reading },
      },
    },
    ({ actor, body }) => logReading(services, actor, body),
  );

  api.get(
    '/safety-checks',
    {
      schema: {
        summary: 'Completed safety checks, newest first',
        'x-access': 'staff',
        querystring: locationQuery.extend(pageQuery.shape),
        response: { 200: pageOf(safetyCheck) },
      },
    },
    ({ actor, query }) => {
      requireRole(actor, query.location, 'staff');
      return listSafetyChecks(db, query.location, query);
    },
  );

  api.post(
    '/safety-checks',
    {
      schema: {
        summary: 'Log a completed safety check',
        'x-access': 'staff',
        body: newSafetyCheck,
        response: { 200: safetyCheck },
      },
    },
    ({ actor, body }) => logSafetyCheck(services, actor, body),
  );
}
