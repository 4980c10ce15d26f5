import { MemoriesScreen } from '@/screens/memories/MemoriesScreen';

export default MemoriesScreen;
