import { CreditsScreen } from '@/screens/CreditsScreen';

export default CreditsScreen;
