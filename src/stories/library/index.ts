import type { Story } from '../story';
import { buriedTreasure } from './buried-treasure';
import { henWhoInherited } from './hen-who-inherited';
import { lostProperty } from './lost-property';
import { missingCastle } from './missing-castle';
import { perfectlyNormalBoiler } from './perfectly-normal-boiler';
import { sheepNumberForty } from './sheep-number-forty';
import { substituteEcho } from './substitute-echo';

export const stories: Story[] = [
  perfectlyNormalBoiler,
  lostProperty,
  sheepNumberForty,
  buriedTreasure,
  substituteEcho,
  henWhoInherited,
  missingCastle,
];
