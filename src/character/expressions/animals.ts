import { compose } from './compose';

export const ANIMAL_FACES = [
  compose(224, ['animal:camel'], 'camel', [
    { wears: 'camel', eyes: 'half', mouth: null, cheeks: null },
  ]),
  compose(225, ['animal:cat'], 'cat', [
    { wears: 'cat', pupils: 'slit', mouth: 'kitten', cheeks: null },
  ]),
  compose(226, ['animal:cow'], 'cow', [
    { wears: 'cow', pupils: 'glossy', mouth: null, cheeks: null },
  ]),
  compose(227, ['animal:cricket'], 'cricket', [
    { wears: 'cricket', eyes: 'saucer', mouth: 'broad', cheeks: null },
  ]),
  compose(228, ['animal:dog'], 'dog', [
    { wears: 'dog', pupils: 'glossy', mouth: 'panting', cheeks: null },
  ]),
  compose(229, ['animal:duck'], 'duck', [
    { wears: 'duck', eyes: 'small', mouth: null, cheeks: null },
  ]),
  compose(230, ['animal:elephant'], 'elephant', [
    { wears: 'elephant', eyes: 'small', mouth: null, cheeks: null },
  ]),
  compose(231, ['animal:goat'], 'goat', [{ wears: 'goat', eyes: 'soft', mouth: 'buck' }]),
  compose(232, ['animal:goose'], 'goose', [
    { wears: 'goose', eyes: 'small', look: [-1, 0], mouth: null, cheeks: null },
  ]),
  compose(233, ['animal:hen'], 'hen', [
    { wears: 'hen', eyes: 'small', look: [1, 1], mouth: null, cheeks: null },
  ]),
  compose(234, ['animal:horse'], 'horse', [{ wears: 'horse', mouth: null, cheeks: null }]),
  compose(235, ['animal:lion'], 'lion', [
    { wears: 'lion', eyes: 'keen', mouth: 'fangs', cheeks: null },
  ]),
  compose(236, ['animal:owl'], 'owl', [
    { wears: 'owl', eyes: 'saucer', mouth: null, cheeks: null, tilt: 7 },
  ]),
  compose(237, ['animal:pig'], 'pig', [
    { wears: 'pig', eyes: 'happy', mouth: null, cheeks: 'rosy' },
  ]),
  compose(238, ['animal:rooster'], 'rooster', [
    { wears: 'rooster', eyes: 'small', look: [0, -1], mouth: null, cheeks: null },
  ]),
  compose(239, ['animal:sea-lion'], 'sea lion', [
    { wears: 'seaLion', pupils: 'glossy', look: [1, -1], mouth: null, cheeks: null },
  ]),
  compose(240, ['animal:sheep'], 'sheep', [
    { wears: 'sheep', eyes: 'small', mouth: 'open', cheeks: null },
  ]),
  compose(241, ['animal:wolf'], 'wolf', [
    { wears: 'wolf', eyes: 'closed', mouth: null, cheeks: null, tilt: -6 },
  ]),
];
