import bounce from './bounce.wav';
import camel from './camel.mp3';
import cat from './cat.mp3';
import chime from './chime.wav';
import collect from './collect.wav';
import count from './count.wav';
import cow from './cow.mp3';
import cricket from './cricket.mp3';
import dog from './dog.mp3';
import duck from './duck.mp3';
import elephant from './elephant.mp3';
import fanfare from './fanfare.wav';
import gameOver from './game-over.wav';
import goat from './goat.mp3';
import goose from './goose.mp3';
import hen from './hen.mp3';
import hit from './hit.wav';
import horse from './horse.mp3';
import lion from './lion.mp3';
import musicAdventure from './music-adventure.wav';
import musicCosy from './music-cosy.wav';
import musicDreamy from './music-dreamy.wav';
import owl from './owl.mp3';
import pig from './pig.mp3';
import right from './right.wav';
import rooster from './rooster.mp3';
import seaLion from './sea-lion.mp3';
import sheep from './sheep.mp3';
import shutter from './shutter.wav';
import wolf from './wolf.mp3';
import wrong from './wrong.wav';

export const sounds = {
  bounce,
  camel,
  cat,
  chime,
  collect,
  count,
  cow,
  cricket,
  dog,
  duck,
  elephant,
  fanfare,
  'game-over': gameOver,
  goat,
  goose,
  hen,
  hit,
  horse,
  lion,
  'music-adventure': musicAdventure,
  'music-cosy': musicCosy,
  'music-dreamy': musicDreamy,
  owl,
  pig,
  right,
  rooster,
  'sea-lion': seaLion,
  sheep,
  shutter,
  wolf,
  wrong,
};

export type SoundName = keyof typeof sounds;
