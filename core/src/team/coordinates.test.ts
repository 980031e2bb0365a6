import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  parseCoordinate,
  parsePair,
  parsePoint,
  roundCoordinate,
} from './coordinates';

describe('one coordinate', () => {
  test.each([
    ['54.6872', 54.6872],
    [' 54,6872 ', 54.6872],
    ['54.6872°', 54.6872],
    ['54.6872° n', 54.6872],
    ['N 54,6872', 54.6872],
    [`54°41'14"N`, 54.687222],
    ['54° 41′ 13.9″ N', 54.687194],
    ['54°41’14”N', 54.687222],
    [`54°41.232'`, 54.6872],
    ['−33.8688', -33.8688],
    ['33.8688 S', -33.8688],
    [`-0°30'`, -0.5],
    ['0', 0],
    ['', 'blank'],
    ['  ', 'blank'],
    ['Vilnius', 'unreadable'],
    ['N', 'unreadable'],
    ['54.68.72', 'unreadable'],
    ['54 41 14', 'unreadable'],
    ['1e1', 'unreadable'],
    [`54°61'`, 'unreadable'],
    ['-33.8 S', 'unreadable'],
    ['N 54 S', 'unreadable'],
    ['25.2797 E', 'wrongAxis'],
    ['90.01', 'latRange'],
    ['546872', 'latRange'],
  ])('latitude %j is %j', (typed, read) => {
    expect(parseCoordinate(typed, 'lat')).toBe(read);
  });

  test.each([
    ['122.42 W', -122.42],
    ['180.5', 'lngRange'],
    ['54 N', 'wrongAxis'],
  ])('longitude %j is %j', (typed, read) => {
    expect(parseCoordinate(typed, 'lng')).toBe(read);
  });
});

describe('a pasted pair', () => {
  test.each([
    '54.6872, 25.2797',
    '54.6872,25.2797',
    '54,6872, 25,2797',
    '54,6872,25,2797',
    '54,6872; 25,2797',
    '54.6872\t25.2797\r\n',
    '(54.6872, 25.2797)',
    '54.6872° N, 25.2797° E',
    `54°41'13.92"N 25°16'46.92"E`,
  ])('%j', (typed) => {
    expect(parsePair(typed)).toEqual({ lat: 54.6872, lng: 25.2797 });
  });

  test.each([
    '54,68',
    '54,25,27',
    '54.6872,',
    '54.6872, 25.2797, 17',
    '95, 25',
  ])('%j is not one', (typed) => {
    expect(parsePair(typed)).toBeNull();
  });

  test('any point comes back, with either decimal mark', () => {
    const degrees = (max: number) =>
      fc.double({ min: -max, max, noNaN: true }).map(roundCoordinate);
    fc.assert(
      fc.property(
        degrees(90),
        degrees(180),
        fc.constantFrom('.', ','),
        fc.constantFrom(', ', ' ', ';', ','),
        (lat, lng, mark, gap) => {
          const typed = [lat, lng]
            .map((value) => value.toFixed(6).replace('.', mark))
            .join(gap);
          expect(parsePair(typed)).toEqual({ lat, lng });
        },
      ),
    );
  });
});

describe('the two fields', () => {
  test('a pair in either one fills both', () => {
    const point = { lat: 54.6872, lng: 25.2797 };
    expect(parsePoint({ lat: '54.6872, 25.2797', lng: '' })).toEqual({ point });
    expect(parsePoint({ lat: '', lng: '54.6872, 25.2797' })).toEqual({ point });
  });

  test('a stray space does not replace the other field', () => {
    expect(parsePoint({ lat: '54, 68', lng: '25.2797' })).toEqual({
      problems: { lat: 'unreadable' },
    });
  });

  test('blank is not zero, and 0, 0 is nowhere', () => {
    expect(parsePoint({ lat: '', lng: '' }).problems).toEqual({
      lat: 'blank',
      lng: 'blank',
    });
    expect(parsePoint({ lat: '0', lng: '0,0' }).problems).toEqual({
      lat: 'nowhere',
    });
    expect(parsePoint({ lat: '51.48', lng: '0' }).point).toEqual({
      lat: 51.48,
      lng: 0,
    });
  });
});
