import { DodgerScreen } from '@/screens/games/DodgerScreen';

export default DodgerScreen;
