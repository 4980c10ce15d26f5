import { NotesScreen } from '@/screens/NotesScreen';

export default NotesScreen;
