import { FRIGHTENED } from './basics';
import { compose } from './compose';

export const WEATHER = [
  compose(192, ['weather:clear'], 'sunny day', [
    { eyes: 'dot', wears: 'sunglasses', mouth: 'broad', prop: 'sun', lean: 16 },
  ]),
  compose(193, ['weather:clear'], 'blue skies', [
    { eyes: 'smiling', look: [1, -1], mouth: 'grin', prop: 'rainbow', droop: 35 },
  ]),
  compose(194, ['weather:cloudy'], 'cloud spotting', [
    { eyes: 'soft', look: [0, -1], mouth: 'askew', prop: 'clouds', droop: 80 },
  ]),
  compose(195, ['weather:rain'], 'under the brolly', [
    { look: [1, -1], mouth: 'little', hands: 'umbrella', prop: 'raindrops' },
  ]),
  compose(196, ['weather:rain'], 'drizzled on', [
    { eyes: ['weary', 'squeezed'], mouth: 'pout', prop: 'rainCloud', droop: 130 },
  ]),
  compose(197, ['weather:snow'], 'catching snowflakes', [
    { pupils: 'twinkling', look: [0, -1], mouth: 'tongue', cheeks: 'rosy', prop: 'snow' },
  ]),
  compose(198, ['weather:storm'], 'thunderstruck', [
    { eyes: 'squeezed', mouth: 'gritted', prop: 'lightning', stretch: 0.9, ms: 400 },
    { ...FRIGHTENED, brows: null, stretch: 1 },
  ]),
  compose(199, ['weather:fog'], 'peering through fog', [
    { eyes: 'narrow', look: [-1, 0], mouth: 'ooh', cheeks: null, prop: 'fog', ms: 800 },
    { look: [1, 0] },
  ]),
  compose(200, ['weather:wind'], 'windswept', [
    { eyes: 'squeezed', mouth: 'oh', prop: 'wind', lean: 40, ms: 400 },
    { tilt: 9, shift: [14, 0], lean: 62, droop: 22 },
  ]),
  compose(201, ['weather:hot'], 'sweltering', [
    { eyes: 'weary', mouth: 'panting', cheeks: 'hot', prop: 'heat', droop: 130 },
  ]),
  compose(202, ['weather:cold'], 'wrapped up', [
    { eyes: 'sad', mouth: 'gritted', cheeks: 'frosty', wears: 'woollens', ms: 140 },
    { shift: [-5, 0], ms: 140 },
    { shift: [5, 0], ms: 140 },
    { shift: [0, 0] },
  ]),
];
