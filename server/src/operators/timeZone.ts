import {Refusal} from '@farestub/core/refusal';

export const knownTimeZone = (timeZone: string): string => {
  try {
    Intl.DateTimeFormat('en', {timeZone});
    return timeZone;
  } catch {
    throw new Refusal(
      'timeZoneUnknown',
      `${timeZone} is not a time zone. Use a name such as Asia/Manila`,
    );
  }
};
