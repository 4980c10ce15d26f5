/** Word lists that reading a fact and reading a question share, as choices for phrases. */

export const RELATIONS =
  'mother|mum|mom|father|dad|sister|brother|wife|husband|partner|son|daughter|baby|grandmother|' +
  'grandma|granny|nan|grandfather|grandpa|grandad|aunt|uncle|cousin|niece|nephew|friend|' +
  'girlfriend|boyfriend|boss|neighbour|neighbor|colleague|teacher|doctor|dog|cat|pet';

export const PLACE_WORDS =
  'in|on|at|under|underneath|behind|beside|by|near|next to|inside|outside|above|below|between|' +
  'opposite|with|upstairs|downstairs';

export const PUTTING_VERBS = 'put|leave|left|keep|kept|hide|hid|hidden|store|stored|placed';

/** Things of which there is only one, so that a new value replaces the old. */
export const DETAILS =
  'name|birthday|anniversary|age|address|email|number|password|passcode|code|pin|combination|size';

export const TRAITS =
  'allergic to|intolerant to|afraid of|scared of|fond of|good at|bad at|interested in';

export const TASTE_VERBS = 'like|love|enjoy|adore|prefer|hate|dislike|want|need|collect|speak|owe';

export const OTHER_VERBS =
  'live|work|park|go|come|start|finish|end|open|close|arrive|leave|expire|cost|take|eat|drink|' +
  'play|drive|wear|use|own|have|borrow|lend|give|buy|meet|move|say|visit|study|teach|feed|pay|get';

export const COLOURS =
  'red|orange|yellow|green|blue|purple|pink|brown|black|white|grey|gray|silver|gold';
