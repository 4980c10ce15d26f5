import { CityScreen } from '@/screens/CityScreen';

export default CityScreen;
