import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/Confirm';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { Screen, ScreenBody, ScreenFooter } from '@/components/Screen';
import { useCompanion } from '@/components/useCompanion';
import { capitalise } from '@/lib/text';
import { memoriesWithKey } from '@/memories/find';
import { MAX_KEY_LENGTH, MAX_MEMORIES, MAX_VALUE_LENGTH, type Memory } from '@/memories/memory';
import { writtenFact } from '@/memories/writtenFact';
import { CountedField, problemWith } from './CountedField';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  action: 'Discard',
  refusal: 'Keep editing',
};

const quoted = ({ key, value }: Memory) => `“${capitalise(key)}: ${value}”`;

export function MemoryFormScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { stores, memoryBook, notice } = useCompanion();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const valueField = useRef<TextInput>(null);
  const [memory] = useState(() => stores.memories.getState().find((stored) => stored.id === id));
  const [key, setKey] = useState(memory?.key ?? '');
  const [value, setValue] = useState(memory?.value ?? '');
  const [stage, setStage] = useState<'editing' | 'submitted' | 'saving' | 'done'>('editing');

  const hasChanges = key !== (memory?.key ?? '') || value !== (memory?.value ?? '');
  usePreventRemove(hasChanges && stage !== 'done', async ({ data }) => {
    if (await confirm(DISCARD)) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (stage === 'done') goBack();
  }, [stage]);

  async function save() {
    setStage('submitted');
    if (problemWith(key, MAX_KEY_LENGTH) || problemWith(value, MAX_VALUE_LENGTH)) return;
    const sameKey = memoriesWithKey(stores.memories.getState(), key);
    const rivals = sameKey.some((stored) => stored.id === id) ? [] : sameKey;
    const replacing = {
      title: 'Replace what I know?',
      message: `I already have ${rivals.map(quoted).join(', ')}.`,
      action: 'Replace',
    };
    if (rivals.length > 0 && !(await confirm(replacing))) return;

    setStage('saving');
    const outcome = await memoryBook
      .write(writtenFact(key, value, memory), memory ? [memory, ...rivals] : rivals)
      .catch(() => undefined);
    if (outcome?.result === 'refused')
      notice.setState(`I can hold ${MAX_MEMORIES} memories. Delete one to make room.`);
    setStage(outcome && outcome.result !== 'refused' ? 'done' : 'submitted');
  }

  async function remove(stored: Memory) {
    if (
      !(await confirm({
        title: 'Delete this memory?',
        message: `I’ll forget ${quoted(stored)}.`,
        action: 'Delete',
      }))
    )
      return;
    await memoryBook.forget([stored]).then(
      () => setStage('done'),
      () => setStage('editing'),
    );
  }

  return (
    <Screen>
      <Header
        title={memory ? 'Edit memory' : 'New memory'}
        action={
          memory && <IconButton icon={Trash} label="Delete memory" onPress={() => remove(memory)} />
        }
      />
      <ScreenBody>
        <CountedField
          label="What it’s about"
          placeholder="birthday"
          value={key}
          onChangeText={setKey}
          limit={MAX_KEY_LENGTH}
          wasSubmitted={stage !== 'editing'}
          autoFocus={!memory}
          autoCapitalize="none"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => valueField.current?.focus()}
        />
        <CountedField
          ref={valueField}
          label="What to remember"
          placeholder="4 May"
          value={value}
          onChangeText={setValue}
          limit={MAX_VALUE_LENGTH}
          wasSubmitted={stage !== 'editing'}
          autoCapitalize="none"
          multiline
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Save" onPress={save} disabled={stage === 'saving' || stage === 'done'} />
      </ScreenFooter>
    </Screen>
  );
}
