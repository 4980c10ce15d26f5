import type { Unit as Basis } from 'convert';

export interface Unit {
  one: string;
  many: string;
  /** Every way in which it may be said or written, in lower case. */
  names: string[];
  /** It is `size` of the `convert` package's unit `basis`. */
  basis: Basis;
  size: number;
}

/** `spoken` is "mile" or "foot/feet"; each of `otherNames` may also be said with an s. */
function unit(spoken: string, basis: Basis, otherNames: string[] = [], size = 1): Unit {
  const [one = spoken, many = `${one}s`] = spoken.split('/');
  const names = [one, many, ...otherNames, ...otherNames.map((name) => `${name}s`)];
  return { one, many, names: names.map((name) => name.toLowerCase()), basis, size };
}

const degrees = (...scales: string[]) =>
  scales.flatMap((scale) => [scale, `degree ${scale}`, `degrees ${scale}`]);

export const YEARS = [
  unit('year', 'year'),
  unit('decade', 'year', [], 10),
  unit('century/centuries', 'year', [], 100),
  unit('millennium/millennia', 'year', [], 1000),
];

export const EXACT_TIMES = [
  unit('millisecond', 'ms', ['ms']),
  unit('second', 'second', ['sec']),
  unit('minute', 'minute', ['min']),
  unit('hour', 'hour', ['hr']),
  unit('day', 'day'),
  unit('week', 'week'),
  unit('fortnight', 'week', [], 2),
];

/** A unit converts to the others of its group. Beside a cup, an ounce is a fluid one. */
export const UNIT_GROUPS: Unit[][] = [
  [
    unit('millimetre', 'mm', ['millimeter', 'mm']),
    unit('centimetre', 'cm', ['centimeter', 'cm']),
    unit('metre', 'meter', ['meter', 'm']),
    unit('kilometre', 'km', ['kilometer', 'km', 'k']),
    unit('inch/inches', 'inch'),
    unit('foot/feet', 'foot', ['ft']),
    unit('yard', 'yard', ['yd']),
    unit('mile', 'mile', ['mi']),
    unit('nautical mile', 'nautical mile'),
    unit('marathon', 'km', [], 42.195),
    unit('light year', 'light-year'),
  ],
  [
    unit('milligram', 'mg', ['mg']),
    unit('gram', 'gram', ['g']),
    unit('kilogram', 'kg', ['kilo', 'kg']),
    unit('tonne', 'tonne', ['metric ton']),
    unit('ounce', 'ounce', ['oz']),
    unit('pound', 'pound', ['lb']),
    unit('stone/stone', 'stone', ['stone']),
    unit('US ton', 'short ton', ['ton']),
  ],
  [
    unit('millilitre', 'milliliter', ['milliliter', 'ml']),
    unit('centilitre', 'centiliter', ['centiliter', 'cl']),
    unit('decilitre', 'deciliter', ['deciliter', 'dl']),
    unit('litre', 'liter', ['liter', 'l']),
    unit('cubic metre', 'cubic meter', ['cubic meter']),
    unit('cubic foot/cubic feet', 'cubic foot'),
    unit('US teaspoon', 'teaspoon', ['teaspoon', 'tea spoon', 'tsp']),
    unit('US tablespoon', 'tablespoon', ['tablespoon', 'table spoon', 'tbsp']),
    unit('US fluid ounce', 'US fluid ounce', ['fluid ounce', 'fl oz', 'ounce', 'oz']),
    unit('US cup', 'cup', ['cup']),
    unit('US pint', 'pint', ['pint']),
    unit('US quart', 'quart', ['quart']),
    unit('US gallon', 'gallon', ['gallon', 'gal']),
    unit('imperial pint', 'imperial pint', ['uk pint', 'british pint']),
    unit('imperial gallon', 'imperial gallon', ['uk gallon', 'british gallon']),
  ],
  [
    unit('square centimetre', 'square centimeter', ['square centimeter']),
    unit('square metre', 'square meter', ['square meter', 'sq m', 'm squared']),
    unit('square kilometre', 'square kilometer', ['square kilometer', 'sq km', 'km squared']),
    unit('square inch/square inches', 'square inch'),
    unit('square foot/square feet', 'square foot', ['sq ft']),
    unit('square yard', 'square yard'),
    unit('square mile', 'square mile'),
    unit('acre', 'acre'),
    unit('hectare', 'hectare'),
  ],
  [
    unit('degree Celsius/degrees Celsius', 'celsius', degrees('celsius', 'centigrade', 'c')),
    unit('degree Fahrenheit/degrees Fahrenheit', 'fahrenheit', degrees('fahrenheit', 'f')),
    unit('kelvin/kelvin', 'kelvin', degrees('kelvin', 'k')),
  ],
  // The package has no speeds, so each is the distance covered in an hour.
  [
    unit('mile per hour/miles per hour', 'mile', ['miles an hour', 'mph']),
    unit('kilometre per hour/kilometres per hour', 'km', [
      'kilometers per hour',
      'kilometres an hour',
      'kilometers an hour',
      'km per hour',
      'km h',
      'kph',
    ]),
    unit('metre per second/metres per second', 'meter', ['meters per second', 'm s'], 3600),
    unit('knot', 'nautical mile'),
  ],
  [
    unit('bit', 'bit'),
    unit('byte', 'byte'),
    unit('kilobyte', 'kilobyte', ['kb']),
    unit('megabyte', 'megabyte', ['mb']),
    unit('gigabyte', 'gigabyte', ['gb', 'gig']),
    unit('terabyte', 'terabyte', ['tb']),
  ],
  [
    unit('watt', 'watt'),
    unit('kilowatt', 'kilowatt', ['kw']),
    unit('horsepower/horsepower', 'horsepower', ['hp']),
  ],
  [
    unit('bar/bar', 'bar', ['bar']),
    unit('pound per square inch/pounds per square inch', 'psi', ['psi']),
    unit('kilopascal', 'kilopascal', ['kpa']),
  ],
  [unit('degree', 'degree'), unit('radian', 'radian'), unit('circle', 'turn', ['full circle'])],
  [...EXACT_TIMES, ...YEARS],
  // Months differ in length, so they only convert to years.
  [unit('month', 'year', [], 1 / 12), ...YEARS],
];
