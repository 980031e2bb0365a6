import { instantAt } from '@shift-staff/core/shared/time';
import { randomUUID } from 'node:crypto';
import { Client } from './client';

export const SITE = {
  name: 'Old Town',
  lat: 54.6872,
  lng: 25.2797,
  radius_m: 100,
  timezone: 'Europe/Vilnius',
};

const METRES_PER_DEGREE = 111_195;

/** A good fix this many metres north of a site. */
export const fixAt = (
  metres: number,
  site: { lat: number; lng: number } = SITE,
) => ({
  lat: site.lat + metres / METRES_PER_DEGREE,
  lng: site.lng,
  accuracy_m: 10,
});

/** The instant of a Vilnius time such as "2027-02-08 09:00". */
export const vilnius = (local: string) =>
  instantAt(local.slice(0, 10), local.slice(11), SITE.timezone);

/** A new person, whatever the name: in the demo the same name would be the same person. */
export async function newPerson(url: string, name: string) {
  const person = await Client.signIn(url, randomUUID());
  await person.patch('/me', { display_name: name });
  return Object.assign(person, { name });
}

/** A new business on the free plan with an owner, a manager and one member of staff. */
export async function newCafe({ url }: { url: string }, site: object = {}) {
  const owner = await newPerson(url, 'Ona Owner');
  const { business, location } = await owner.post('/businesses', {
    name: 'Test café',
    location: { ...SITE, ...site },
  });

  async function admit(
    person: Client,
    role = 'staff',
    location_id: string = location.id,
  ) {
    const { code } = await owner.post('/invites', { location_id, role });
    const { membership } = await person.post('/invites/redeem', { code });
    return Object.assign(person, { membership });
  }
  const hire = async (name: string, role?: string, location_id?: string) =>
    admit(await newPerson(url, name), role, location_id);
  const addLocation = (fields: object = {}) =>
    owner.post('/locations', {
      ...SITE,
      name: 'Station',
      lat: 54.6704,
      business_id: business.id,
      ...fields,
    });

  const manager = await hire('Greta Mockutė', 'manager');
  const staff = await hire('Tom Baker');
  return {
    business,
    location,
    owner,
    manager,
    staff,
    hire,
    admit,
    addLocation,
  };
}

export type Cafe = Awaited<ReturnType<typeof newCafe>>;

/** Clocks from 40 m away, unless `fields` say otherwise, and gives the reply. */
export function clock(
  person: Client,
  type: 'in' | 'out',
  location: any,
  fields: object = {},
) {
  return person.send('POST', '/clock-events', {
    id: randomUUID(),
    location_id: location.id,
    type,
    ...fixAt(40, location),
    ...fields,
  });
}
