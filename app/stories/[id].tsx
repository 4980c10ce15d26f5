import { StoryScreen } from '@/screens/StoryScreen';

export default StoryScreen;
