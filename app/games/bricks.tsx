import { BricksScreen } from '@/screens/games/BricksScreen';

export default BricksScreen;
