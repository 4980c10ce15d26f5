import { call } from './calls/call';
import { describe } from './camera/describe';
import { photo } from './camera/photo';
import { correct } from './chat/correct';
import { dismiss } from './chat/dismiss';
import { help } from './chat/help';
import { open } from './chat/open';
import { question } from './chat/question';
import { repeat } from './chat/repeat';
import { resumeTopic } from './chat/resumeTopic';
import { smallTalk } from './chat/smallTalk';
import { stopListening } from './chat/stopListening';
import { tooLong } from './chat/tooLong';
import { undo } from './chat/undo';
import type { Command } from './command';
import { search } from './info/search';
import { weather } from './info/weather';
import { edit } from './memory/edit';
import { forget } from './memory/forget';
import { recall } from './memory/recall';
import { remember } from './memory/remember';
import { animalSound } from './play/animalSound';
import { game } from './play/game';
import { story } from './play/story';
import { checkAlarms } from './time/checkAlarms';
import { clock } from './time/clock';
import { extendTimer } from './time/extendTimer';
import { moveAlarm } from './time/moveAlarm';
import { setAlarm } from './time/setAlarm';
import { setTimer } from './time/setTimer';
import { snooze } from './time/snooze';
import { stopAlarm } from './time/stopAlarm';

/** The first command that matches takes the words, so the narrower ones come first. */
export const commands: Command[] = [
  tooLong,
  dismiss,
  stopListening,
  smallTalk,
  undo,
  remember,
  recall,
  snooze,
  moveAlarm,
  stopAlarm,
  extendTimer,
  checkAlarms,
  setTimer,
  setAlarm,
  forget,
  edit,
  search,
  open,
  resumeTopic,
  story,
  game,
  animalSound,
  photo,
  describe,
  help,
  repeat,
  clock,
  weather,
  call,
  correct,
  question,
];
