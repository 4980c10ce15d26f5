import { dateIn, WEEKDAYS } from '@/lib/dates';
import { captured, containing, exactly, startingWith } from '@/lib/phrases';
import { tidy } from '@/lib/text';
import type { Heard } from '../heard';

const ABOUT_WEATHER = containing(
  '(weather|forecasts?|forecasting|humidity|precipitation|uv|wind ?chill|pollen)',
  '(rain|raining|rainy|rainfall|drizzle|showers|snow|snowing|snowfall|sleet|hail|frost|icy)',
  '(sunny|cloudy|overcast|winds|windy|fog|foggy|humid|lightning|thunder|thunderstorms?)',
  '(storms?|stormy|tornado|tornadoes|hurricanes?|typhoon|blizzard|sunrise|sunset)',
  '(umbrella|raincoat|sunscreen|sunblock)',
  'the (climate|conditions) (like|in|outside|today)',
  '(need|wear|bring|take) [a|my] [_] (coat|jacket|sweater|jumper|gloves|scarf|hat|shorts|boots)',
  '(how|what) [is|does] it [_] [like] (outside|out)',
);
// These are about the weather only when they are said of "it", the outdoors or a day.
const WARMTH = containing(
  '(hot|hotter|cold|colder|warm|warmer|chilly|cool|freeze|freezing|clear|nice|degrees)',
);
const OUTDOORS = containing('(is it|will it|it is|it will|outside|today|tonight|tomorrow|weekend)');
const TEMPERATURE = containing(
  '(temperatures?|temp)',
  'the (high|low) (for|today|tonight|tomorrow)',
);

const NOT_ASKING = startingWith(
  'i (love|like|hate|am|was|feel|had|got|miss|lost|think|left|bought|have)',
  '(why|who|define|my|we|it was|play|set|change|turn|lower|raise|write|convert|have|do you like)',
  'what (causes|makes|is a|is an|is your)',
  'how (does|do) (a|an|i|you|rain|snow|fog|lightning|storms|tornadoes|hurricanes)',
  'what (is|are) (rain|snow|hail|sleet|frost|fog|thunder|lightning|pollen|hurricanes?|tornadoes) $',
  'tell me about (hurricanes|tornadoes|storms|lightning)',
  'where (is my|are my|did i|is the umbrella)',
);
const SOMETHING_ELSE = containing(
  '(nice|cool|clear) to',
  'temperature (of|to|for a|should|do|does)',
  '(oven|thermostat|fridge|freezer|body|chicken|mean|favourite|favorite)',
);

const ANOTHER_DAY = containing(
  `(tomorrows?|yesterday|week|weekend|month|days|${WEEKDAYS.join('|')})`,
  'day forecast',
);
const DAY_WORDS = new RegExp(
  `\\b((for|on) )?(today|tonight|tomorrow|${WEEKDAYS.join('|')})\\b`,
  'g',
);
const PART_OF_DAY = /\b(for )?(this|in the|next) (morning|afternoon|evening|week|weekend)\b/g;
const PADDING =
  /\b((right )?now|at the moment|like|outside|here|(in )?(celsius|fahrenheit|degrees))\b/g;
const PLACE = exactly('* in *', '* (weather|forecast|report|temperature) (for|at|of) *');
const NOT_A_CITY = startingWith(
  '(my|me|our|this|a|an|town)',
  'the (area|city|forecast|day|week|weekend|next)',
);
const BEFORE_WEATHER = exactly('[what is|how is] [the] * (weather|forecast)');

export interface WeatherRequest {
  place?: string;
  /** The "Bergen" of "Bergen weather", which could as well be "today's". */
  maybePlace?: string;
  isAnotherDay: boolean;
}

function placeIn(plain: string): string | undefined {
  const bare = plain.replace(DAY_WORDS, '').replace(PART_OF_DAY, '').replace(PADDING, '');
  const place = captured(PLACE, tidy(`the ${bare}`)).at(-1);
  return place && !NOT_A_CITY.test(place) ? place : undefined;
}

export function readWeatherRequest({ text, plain }: Heard): WeatherRequest | undefined {
  const isAboutWeather =
    ABOUT_WEATHER.test(plain) ||
    TEMPERATURE.test(plain) ||
    (WARMTH.test(plain) && OUTDOORS.test(plain));
  if (!isAboutWeather || NOT_ASKING.test(plain) || SOMETHING_ELSE.test(plain)) return undefined;
  return {
    place: placeIn(plain),
    maybePlace: captured(BEFORE_WEATHER, plain)[0],
    isAnotherDay: ANOTHER_DAY.test(plain) || dateIn(text) !== undefined,
  };
}
