import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { NOW, openApp, pass, tom } from '@/testing/app';
import { FakeSocket } from '@/testing/fakeServer';

const TITLE = 'Milk fridge: 9 °C, out of range';
const notice = {
  id: 'warm',
  location_id: 'old-town',
  kind: 'reading_out_of_range',
  subject_id: 'fridge',
  details: {
    equipment: 'Milk fridge',
    value_c: 9,
    by: 'Ieva',
    note: 'Door shut',
  },
  created_at: NOW,
  read_at: null,
};

async function receiveNotice(notifications: boolean) {
  jest.mocked(Notifications.scheduleNotificationAsync).mockClear();
  const calls = await openApp({
    'GET /me': () => tom('manager', { user: { ...tom().user, notifications } }),
    'GET /notices': () => ({ items: [notice], next: null, unread: 1 }),
  });
  act(() =>
    FakeSocket.all
      .at(-1)!
      .hear({ type: 'notice.added', location_id: 'old-town', id: 'warm' }),
  );
  await pass();
  return calls;
}

test('a notice becomes a banner and a local notification, and the token is stored', async () => {
  const calls = await receiveNotice(true);
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      content: expect.objectContaining({
        title: TITLE,
        body: 'Ieva: Door shut',
      }),
    }),
  );
  expect(
    calls.find(({ route }) => route === 'PATCH /me')?.body.push_token,
  ).toMatch(/^local:/);
});

test('an alert that came while the app was closed is a banner on opening, until it is dismissed', async () => {
  const read = { ...notice, id: 'earlier', read_at: NOW };
  const calls = await openApp({
    'GET /notices': () => ({ items: [notice, read], next: null, unread: 1 }),
  });
  await pass(60_000);
  expect(screen.getByText(TITLE)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Dismiss the notice'));
  await pass();
  expect(screen.queryByText(TITLE)).toBeNull();
  expect(
    calls.find(({ route }) => route === 'POST /notices/read')?.body,
  ).toEqual({ ids: ['warm'] });
});

test('with notifications off it only waits behind the bell', async () => {
  await receiveNotice(false);
  expect(screen.queryByText(TITLE)).toBeNull();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Notices, 1 unread')).toBeOnTheScreen();
});
