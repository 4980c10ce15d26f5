import { Linking } from 'react-native';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { LinkRow } from '@/components/Row';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { quietly } from '@/lib/async';

const CREDITS: Record<string, [title: string, detail: string, url: string][]> = {
  'Animal calls, trimmed and levelled': [
    ['Scratch 1.4', '© 2011 Massachusetts Institute of Technology', 'https://scratch.mit.edu/'],
    ['0 A.D.', '© 2009 Wildfire Games', 'https://www.wildfiregames.com/'],
    ['CC BY-SA 3.0', 'The licence of both', 'https://creativecommons.org/licenses/by-sa/3.0/'],
  ],
  'Data, shortened for speech': [
    [
      'WordNet 3.1',
      '© 2011 Princeton University · WordNet licence',
      'https://wordnet.princeton.edu/license-and-commercial-use',
    ],
    ['GeoNames', 'Cities · CC BY 4.0', 'https://www.geonames.org/about.html'],
    ['Countries', 'Annexare Studio · MIT', 'https://github.com/annexare/Countries'],
    ['Periodic table', 'Chris Andrejewski · ISC', 'https://github.com/andrejewski/periodic-table'],
  ],
  Models: [
    [
      'Qwen3.5 2B',
      'Conversation · Alibaba Cloud, packed by Unsloth · Apache 2.0',
      'https://huggingface.co/unsloth/Qwen3.5-2B-GGUF',
    ],
    [
      'YAMNet',
      'Everyday sounds · Google · Apache 2.0',
      'https://github.com/tensorflow/models/tree/master/research/audioset/yamnet',
    ],
    [
      'BlazeFace',
      'Gaze and steering · Google · Apache 2.0',
      'https://github.com/google-ai-edge/mediapipe',
    ],
  ],
  'Type and icons': [
    [
      'Nunito',
      'The Nunito Project Authors · SIL Open Font License',
      'https://github.com/googlefonts/nunito',
    ],
    ['Lucide', 'Lucide Contributors · ISC', 'https://lucide.dev/license'],
  ],
};

export function CreditsScreen() {
  return (
    <Screen>
      <Header title="Credits" />
      <ScreenBody>
        <Text color="softText">
          The character, stories, trivia and music were made for Pistachio. For the rest, our thanks
          go to these.
        </Text>
        {Object.entries(CREDITS).map(([heading, works]) => (
          <Card key={heading} heading={heading}>
            {works.map(([title, detail, url]) => (
              <LinkRow
                key={title}
                role="link"
                title={title}
                detail={detail}
                onPress={() => quietly(Linking.openURL(url))}
              />
            ))}
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
