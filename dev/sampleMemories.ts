export const SAMPLE_MEMORIES = [
  'my bike tyre pressure is 65 psi',
  'my locker number is 218',
  "my dog's name is Waffles",
  'my favourite tea is jasmine',
  'Ana likes lilies',
  'the spare key is under the blue plant pot',
  'my name is Robin',
  'my birthday is 4 May',
];
