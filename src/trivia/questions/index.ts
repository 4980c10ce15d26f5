import { animals } from './animals';
import { arts } from './arts';
import { food } from './food';
import { science } from './science';
import { space } from './space';
import { world } from './world';

export const questionsBySubject = { animals, arts, food, science, space, world };
