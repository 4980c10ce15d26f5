import { MemoryFormScreen } from '@/screens/memories/MemoryFormScreen';

export default MemoryFormScreen;
