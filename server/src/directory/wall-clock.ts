import { minuteMs, type WallClock } from '@sitehand/core';
import { Temporal } from 'temporal-polyfill';

const quarterHourMs = 15 * minuteMs;
const maxRemembered = 20_000;

/** A large review asks for the same few conversions tens of thousands of times. */
function remembering<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= maxRemembered) known.clear();
      known.set(key, (value = work(key)));
    }
    return value;
  };
}

export const wallClockOf = remembering((timeZone: string): WallClock => {
  const instantOf = remembering(
    (reading: string) =>
      Temporal.PlainDateTime.from(reading).toZonedDateTime(timeZone).epochMilliseconds,
  );
  // Clocks change only on a quarter of an hour.
  const offsetIn = remembering(
    (quarter: number) =>
      Temporal.Instant.fromEpochMilliseconds(quarter * quarterHourMs).toZonedDateTimeISO(timeZone)
        .offsetNanoseconds / 1e6,
  );
  return {
    instantOf: (date, time) => instantOf(`${date}T${time}`),
    readingAt(at) {
      const reading = new Date(at + offsetIn(Math.floor(at / quarterHourMs))).toISOString();
      return { date: reading.slice(0, 10), time: reading.slice(11, 16) };
    },
  };
});
