import { ThingsToSayScreen } from '@/screens/ThingsToSayScreen';

export default ThingsToSayScreen;
