import { PhotoScreen } from '@/screens/gallery/PhotoScreen';

export default PhotoScreen;
