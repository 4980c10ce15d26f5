import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useCompanion } from '@/components/useCompanion';
import { readFact } from '@/memories/readFact';
import { SAMPLE_MEMORIES } from '../sampleMemories';
import type { StandIns } from '../standIns';
import { Chip, Chips, Section } from './parts';

const EXAMPLES = [
  'Hey Pistachio, remember my birthday is 4 May',
  'Hey Pistachio, when is my birthday?',
  'Hey Pistachio, set a tea timer for 10 seconds',
  'Hey Pistachio, tell me a story',
];

export function TalkControls({ recogniser, voice }: StandIns) {
  const { stores, memoryBook, isLoaded } = useCompanion();
  const isReady = useStore(isLoaded);
  const isOnboarded = useStore(stores.settings, (settings) => settings.onboarded);
  const spoken = useStore(voice.spoken);
  const isOn = useStore(recogniser.run, (run) => run.events !== undefined);
  const [typed, setTyped] = useState('');

  function send() {
    void recogniser.say(typed.trim());
    setTyped('');
  }

  const skipOnboarding = () =>
    stores.settings.update((settings) => ({ ...settings, onboarded: true }));
  const addSamples = () =>
    SAMPLE_MEMORIES.forEach((sample) => memoryBook.remember(readFact(sample, new Date())));

  return (
    <Section title={`Talk · microphone ${isOn ? 'on' : 'off'}`}>
      <TextField
        testID="dev-say"
        label="Say something"
        placeholder="Hey Pistachio, …"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={send}
        blurOnSubmit={false}
      />
      <Chips>
        {EXAMPLES.map((example) => (
          <Chip key={example} label={example} onPress={() => recogniser.say(example)} />
        ))}
      </Chips>
      <ScrollView style={styles.log} contentContainerStyle={styles.newestFirst}>
        {!isOnboarded && (
          <Text type="caption" color="gold">
            It starts listening after onboarding.
          </Text>
        )}
        {spoken.map((line, index) => (
          <Text
            key={index}
            testID="dev-spoken"
            type="caption"
            color={index === spoken.length - 1 ? 'accent' : 'softText'}
          >
            {line}
          </Text>
        ))}
      </ScrollView>
      {isReady && (
        <Chips>
          <Chip testID="dev-skip-onboarding" label="Skip onboarding" onPress={skipOnboarding} />
          <Chip label="Add sample memories" onPress={addSamples} />
        </Chips>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  log: { height: 76 },
  newestFirst: { flexDirection: 'column-reverse' },
});
