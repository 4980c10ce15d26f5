import { useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStorytelling } from '@/companion/storytelling';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { LivingFace } from '@/components/LivingFace';
import { goBack } from '@/components/navigation';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen, ScreenBody, ScreenFooter } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { useStage } from '@/components/useStage';
import { stories } from '@/stories/library';
import type { Story } from '@/stories/story';
import { NotFoundScreen } from './NotFoundScreen';

export function StoryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const story = stories.find((candidate) => candidate.id === id);
  return story ? <Player story={story} /> : <NotFoundScreen />;
}

function Player({ story }: { story: Story }) {
  const companion = useCompanion();
  const [telling] = useState(() => createStorytelling(story, companion));
  const { lineIndex, isTelling } = useStore(telling.progress);
  const isOnStage = useStage(telling.start);

  return (
    <Screen>
      <Text role="heading" type="title" centred style={styles.title}>
        {story.title}
      </Text>
      <ScreenBody>
        <LivingFace isActive={isOnStage} style={styles.face} />
        <View style={styles.words}>
          <Text type="label" color="accent" centred>
            {isTelling ? story.lines[lineIndex]?.[0] : 'Paused · say “go on”'}
          </Text>
          <Caption />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <ProgressBar label="Story" progress={(lineIndex + 1) / story.lines.length} />
        <View style={styles.buttons}>
          <Button
            look="secondary"
            icon={Square}
            label="Stop"
            onPress={goBack}
            style={styles.button}
          />
          {!isTelling && (
            <Button icon={Play} label="Go on" onPress={telling.goOn} style={styles.button} />
          )}
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { padding: space.lg, paddingBottom: 0 },
  face: { flex: 5, minHeight: 80 },
  words: { flex: 2, minHeight: 96, gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
