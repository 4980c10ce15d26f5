/** Words that never name a topic, as `wordsOf` spells them. */

const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

export const GRAMMAR = setOf(`
  a an the this that these those some any each every all both either neither no none other another
  such own same i me my mine myself you your yours yourself he him his she her hers it its itself we
  us our ours they them their theirs one ones someone anyone everyone somebody anybody something
  anything everything somewhere anywhere everywhere who whom whose what which when where why how
  whatever im ive id ill youre youve youd youll hes shes weve theyre theyve thats theres whats whos
  hows wheres whens lets dont doesnt didnt isnt arent wasnt werent hasnt havent cant cannot couldnt
  wont wouldnt shouldnt gonna wanna gotta am is are was were be been being do does did done doing
  have has had having can could will would shall should may might must about above across after
  against along around as at away back before behind below between by down during for from in inside
  into near of off on onto out outside over since through to towards under until up with without and
  but or nor so if because though although while than then whether not very too also just only even
  still yet again ever never always often sometimes maybe perhaps quite rather almost already here
  there now soon later ago much many more most less least few lot lots bit enough else instead
  anyway together really actually probably usually finally recently lately properly quickly slowly
  exactly totally honestly nearly badly simply completely definitely
`);

export const VERBS = setOf(`
  go goes going went gone get gets getting got make makes making made take takes taking took taken
  give gives giving gave come comes coming came say says saying said tell tells telling told ask
  asks asking asked talk talks talking talked chat chatting discuss discussing think thinks thinking
  thought know knows knew want wants need needs like likes love loves hate hates enjoy enjoys prefer
  feel feels feeling felt seem seems look looks looking see sees seeing saw seen hear heard try tries
  trying keep keeps kept let put use using find finding found help helps mean means start starts
  starting stop stops finish continue resume bring brought buy buying bought eat eats ate leave
  leaves leaving left lose lost meet met win won wish hope hoping wonder wondering guess suggest
  recommend explain remember forget forgot planning learn learning happen happens become became
  broke fell ran write wrote spent sent wear live lives stay staying visit visiting sounds mention
  mentioned pick choose play plays playing watching hurt hurts miss works costs
`);

export const TIMES_AND_CHATTER = setOf(`
  today tonight tomorrow yesterday morning afternoon evening night day days week weeks weekend month
  months year years hour hours minute minutes time times next last first second two three four five
  six seven eight nine ten once twice monday tuesday wednesday thursday friday saturday sunday
  earlier thing things stuff way ways kind sort idea ideas tip tips advice topic subject
  conversation nobody nothing hi hello hey bye goodbye please thanks thank sorry yes yeah yep nope
  ok okay oh ah um uh er hmm wow haha well right sure fine alright pistachio
`);

/** These can describe a topic ("new job"), but are not one alone and never end one. */
export const DESCRIBING = setOf(`
  good better best bad worse worst great nice lovely cool fun funny interesting boring new old young
  big bigger biggest small little long short high low hard easy difficult rough tough early late hot
  cold warm fast slow far favourite favorite happy sad angry nervous anxious lonely busy sick hungry
  sleepy tired bored worried excited stressed scared upset afraid ready wrong true real whole
  different important awful terrible amazing beautiful pretty strange weird loud quiet cheap
  expensive broken red orange yellow green blue purple pink brown black white grey gray
`);
