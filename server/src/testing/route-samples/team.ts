import type { RouteSamples } from '../routes';

export default {
  'PATCH /memberships/{id}': async ({ sql, staffId, location }) => ({
    params: (
      await sql(
        'select id from memberships where user_id = $1 and location_id = $2',
        [staffId, location.id],
      )
    )[0],
  }),
  'DELETE /invites/{id}': async ({ owner, location }) => ({
    params: await owner.post('/invites', {
      location_id: location.id,
      role: 'staff',
    }),
  }),
} satisfies RouteSamples;
