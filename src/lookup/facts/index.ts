import { answerConversion } from './conversions';
import { answerCountry } from './countries';
import { answerElement } from './elements';
import { answerFromEncyclopedia } from './encyclopedia';
import { answerPlanet } from './planets';
import { plainQuestion } from './question';
import { answerSum } from './sums';

const LONGEST_QUESTION = 300;

// The most exact first: "what is Mars" is the planet before it is the god.
const SOURCES = [
  answerSum,
  answerConversion,
  answerPlanet,
  answerElement,
  answerCountry,
  answerFromEncyclopedia,
];

/** A sentence or two to speak, or undefined when there is no answer that it can be sure of. */
export async function answerFact(question: string): Promise<string | undefined> {
  if (question.length > LONGEST_QUESTION) return undefined;

  const plain = plainQuestion(question);
  for (const answerFrom of SOURCES) {
    const answer = await answerFrom(plain);
    if (answer) return answer;
  }
  return undefined;
}
