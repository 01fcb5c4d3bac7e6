import type { about as source } from '../ja/about';
import type { Translation } from '../types';

export const about: Translation<typeof source> = {
  guide: {
    title: 'How it works',
    introTitle: 'What is accumulated temperature?',
    intro:
      'It is each day’s mean temperature, added up: a heat sum. Crops and pests follow this total more closely than they follow the calendar. Both the start date and the end date are counted.',
    sources: {
      title: 'Which temperatures count',
      observedTitle: 'Observed',
      observed:
        'Up to the day before the reference date (normally today), the mean measured at the station.',
      filledTitle: 'Filled',
      filled:
        'A past day without a measurement takes the normal. The result shows how many days were filled.',
      normalTitle: 'Normal',
      normal:
        'From the reference date on, the long-term average for that day. 29 February uses the normal for 28 February.',
    },
    base: {
      title: 'How the base is used',
      body: 'A day at or below the base temperature counts as zero. A warmer day can be added in two ways, with very different results, so use the same method as the source of your target.',
      example: 'Example: a base of %{base} °C and three days with means of %{means} °C',
      listSeparator: ', ',
      none: 'No base',
      threshold: 'Add the whole mean',
      subtract: 'Add the part above the base',
    },
    adjustments: {
      title: 'The order of adjustments',
      body: 'The field offset is added to every day. Days that use normals also get the offset for days to come. The upper cutoff comes next, and the base last. Totals are rounded only for display.',
    },
    range: {
      title: 'The likely range',
      body: 'The days ahead are replayed with the weather of each of the last 15 years, shifted to the level of the last two. Leaving out the extremes gives a range that covers about 8 years in 10. It ignores the offset for days to come, and needs at least 8 years of records.',
    },
    limits: {
      title: 'Limits',
      body: 'No weather forecast is used. If the target isn’t reached within 731 days, you see the total so far. Your field is not the station, so always check the crop before you harvest or spray.',
    },
  },
  licenses: {
    title: 'Licences',
    intro: 'Minoribi uses the following open-source software packages and fonts.',
    noText: 'This package is distributed under the %{license} licence.',
  },
};
