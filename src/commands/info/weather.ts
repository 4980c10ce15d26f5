import { WEEKDAYS } from '@/alarms/readTime';
import type { Talk } from '@/conversation/talk';
import { dateIn } from '@/lib/dates';
import { captured, containing, exactly, startingWith } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import { spokenCityName } from '@/lookup/cities';
import { faceForWeather, spokenTemperature } from '@/lookup/weather';
import type { Command } from '../command';
import type { CommandContext } from '../context';

const SKY =
  'rain|raining|rainy|snow|snowing|sunny|cloudy|windy|foggy|storms?|stormy|thunderstorms?|humid|hail';
const WARMTH = 'hot|cold|warm|chilly|cool|freezing|nice|clear';

const WEATHER = containing(
  '(weather|forecast|humidity|umbrella|raincoat)',
  `(${SKY})`,
  `(is it|it is|will it|it will) [going to|supposed to] [be|get] [too|very] (${WARMTH})`,
  `how (${WARMTH}) (is it|will it|does it|it is|is today)`,
  '(the|current|todays|tomorrows|outside|high|low) (temperatures?|temp)',
  'how many degrees (is it|will it|outside)',
  '(is it like|it look like) (outside|out)',
  '(need|wear|bring|take) [a|an|my] (coat|jacket|sweater|jumper|gloves|scarf|sunscreen|shorts|boots)',
);
const TEMPERATURE = startingWith('(temperature|temp)');
const NOT_ASKING = startingWith(
  'i (love|like|hate|am|was|feel|had|got|miss|lost|think)',
  '(why|who|where|define|my|we|it was|play|set|change|turn|lower|raise|write|do you like)',
  'what (causes|makes|is a|is an|is your|does)',
  'how (does|do)',
);
const INDOORS = containing(
  `(${WARMTH}) to`,
  'temperature (of|to|for a|should)',
  '(oven|thermostat|fridge|freezer|body)',
);
const ANOTHER_DAY = containing(
  `(tomorrows?|yesterday|week|weekend|month|days|_ day|${WEEKDAYS.join('|')})`,
);
const WHEN =
  /\b((for|on) )?(today|tonight|tomorrow|(right )?now|(this|in the|next) (morning|afternoon|evening|week|weekend)|\w+day)\b/g;
const HOW = /\b(at the moment|currently|like|outside|here|(in )?(celsius|fahrenheit|degrees))\b/g;
const PLACE = exactly('* in *', '* (weather|forecast|report|temperature) (for|at|of) *');
const NOT_A_CITY = startingWith(
  '(my|me|our|this|a|an|town)',
  'the (area|city|forecast|day|week|weekend|next)',
);
const BEFORE_WEATHER = exactly('[what is|how is] [the] * (weather|forecast)');
const I_LIVE_IN = startingWith('[i live|i am|we are|we live|it is] [in]');

function placeIn(plain: string): string | undefined {
  const place = captured(PLACE, plainSpeech(`the ${plain.replace(WHEN, '').replace(HOW, '')}`)).at(
    -1,
  );
  return place && !NOT_A_CITY.test(place) ? place : undefined;
}

async function askForHome(talk: Talk, { lookups, stores }: CommandContext) {
  const answer = await talk.askOpenly('Which city are you in?');
  if (!answer) return undefined;
  const city = await lookups.geocode(plainSpeech(answer).replace(I_LIVE_IN, '').trim());
  if (city) await stores.settings.save((settings) => ({ ...settings, city }));
  else await talk.say("I couldn't find that one. You can pick your city in Settings.", 'sorry');
  return city;
}

async function cityMeant({ place, maybePlace }: Details, talk: Talk, context: CommandContext) {
  const name = place ?? maybePlace;
  const named = name ? await context.lookups.geocode(name) : undefined;
  if (named) return named;
  if (place) return void (await talk.say("Sorry, I don't know that place.", 'sorry'));
  return context.stores.settings.getState().city ?? askForHome(talk, context);
}

interface Details {
  place?: string;
  /** The "Bergen" of "Bergen weather", which could as well be "today's". */
  maybePlace?: string;
  isAnotherDay: boolean;
}

export const weather: Command<Details> = {
  kind: 'weather',
  help: [
    {
      group: 'Info',
      title: 'Check the weather',
      isMain: true,
      examples: ["What's the weather like?", 'Is it raining in Bergen?'],
    },
  ],
  match({ text, plain }) {
    const mentionsWeather = WEATHER.test(plain) || TEMPERATURE.test(plain);
    if (!mentionsWeather || NOT_ASKING.test(plain) || INDOORS.test(plain)) return undefined;
    return {
      place: placeIn(plain),
      maybePlace: captured(BEFORE_WEATHER, plain)[0],
      isAnotherDay: ANOTHER_DAY.test(plain) || dateIn(text) !== undefined,
    };
  },
  async run(details, talk, context) {
    const city = await cityMeant(details, talk, context);
    if (!city) return;
    if (details.isAnotherDay) await talk.say("I only know today's weather.", 'shy');
    const report = await context.lookups.weather(city);
    const temperature = spokenTemperature(report.tempC, context.services.device.temperatureUnit());
    await talk.say(
      `In ${await spokenCityName(city)} right now: ${report.condition}, and ${temperature}.`,
      faceForWeather(report),
    );
  },
};
