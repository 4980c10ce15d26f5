import type { Talk } from '@/conversation/talk';
import { capitalise, plainSpeech } from '@/lib/text';
import { spokenCityName } from '@/lookup/cities';
import { faceForWeather, spokenTemperature } from '@/lookup/weather';
import type { Command } from '../command';
import type { CommandContext } from '../context';
import { readWeatherRequest, type WeatherRequest } from './weatherRequest';

const I_LIVE_IN = /^((i live|i am|we are|we live|it is) )?(in )?/;

async function askForHome(talk: Talk, { lookups, stores }: CommandContext) {
  const answer = await talk.askOpenly('Which city are you in?');
  if (!answer) return undefined;
  const city = await lookups.geocode(plainSpeech(answer).replace(I_LIVE_IN, ''));
  if (!city)
    return talk.say("I couldn't find that one. You can pick your city in Settings.", 'sorry');
  await stores.settings.save((settings) => ({ ...settings, city }));
  return city;
}

async function cityMeant(
  { place, maybePlace }: WeatherRequest,
  talk: Talk,
  context: CommandContext,
) {
  const name = place ?? maybePlace;
  const named = name && (await context.lookups.geocode(name));
  if (named) return named;
  if (place) return talk.say("Sorry, I don't know that place.", 'sorry');
  return context.stores.settings.getState().city ?? askForHome(talk, context);
}

export const weather: Command<WeatherRequest> = {
  kind: 'weather',
  help: [
    {
      group: 'Info',
      title: 'Check the weather',
      face: 'weather:rain',
      isMain: true,
      examples: ["What's the weather like?", 'Is it raining in Bergen?'],
    },
  ],
  match: readWeatherRequest,
  async run(request, talk, context) {
    const city = await cityMeant(request, talk, context);
    if (!city) return;
    if (request.isAnotherDay) await talk.say("I only know today's weather.", 'shy');
    const report = await context.lookups.weather(city);
    const temperature = spokenTemperature(report.tempC, context.services.device.temperatureUnit());
    await talk.say(
      `It's ${temperature} in ${await spokenCityName(city)}. ${capitalise(report.condition)} for now.`,
      faceForWeather(report),
    );
  },
};
