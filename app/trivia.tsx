import { TriviaScreen } from '@/screens/trivia/TriviaScreen';

export default TriviaScreen;
