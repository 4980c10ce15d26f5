import { FaceScreen } from '@/screens/face/FaceScreen';

export default FaceScreen;
