import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CardSlice } from '@/components/Card';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Phrase } from '@/components/Phrase';
import { Portrait } from '@/components/Portrait';
import { LinkRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { WAKE_PHRASE } from '@/conversation/wakePhrase';
import { capitalise, counted } from '@/lib/text';
import { searchMemories } from '@/memories/find';
import type { Memory } from '@/memories/memory';
import { isQuoted } from '@/memories/values';
import { iconFor } from './iconFor';
import { listItems, whenIs } from './listItems';

export function MemoriesScreen() {
  const memories = useStore(useCompanion().stores.memories);
  return (
    <Screen>
      <Header
        title="Memories"
        action={
          <IconButton
            primary
            icon={Plus}
            label="Add a memory"
            onPress={() => router.push('/memories/new')}
          />
        }
      />
      {memories.length > 0 ? (
        <MemoryList memories={memories} />
      ) : (
        <Portrait
          face="curious"
          title="No memories yet"
          message="Tap + to add one, or just tell me:"
        >
          <Phrase>{`${WAKE_PHRASE}, remember my birthday is 4 May`}</Phrase>
        </Portrait>
      )}
    </Screen>
  );
}

function MemoryList({ memories }: { memories: Memory[] }) {
  const [search, setSearch] = useState('');
  const items = listItems(searchMemories(memories, search), new Date());
  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Search memories"
          icon={Search}
          placeholder={`Search ${counted(memories.length, 'memory', 'memories')}`}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      {items.length > 0 ? (
        <FlashList
          testID="memory-list"
          data={items}
          keyExtractor={({ entry }) => entry.memory.id}
          renderItem={({ item: { entry, ...slice } }) => (
            <CardSlice {...slice}>
              <MemoryRow {...entry} />
            </CardSlice>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListFooterComponent={
            <Text type="caption" color="softText" centred style={styles.footer}>
              Kept only on this phone.
            </Text>
          }
        />
      ) : (
        <Portrait
          face="confused"
          title="Nothing like that"
          message="Try another word, or a shorter one."
        />
      )}
    </>
  );
}

function MemoryRow({ memory, days }: { memory: Memory; days: number | undefined }) {
  return (
    <LinkRow
      icon={iconFor(memory)}
      overline={capitalise(memory.key)}
      title={isQuoted(memory.key) ? memory.value : capitalise(memory.value)}
      titleLines={2}
      detail={days === undefined ? undefined : whenIs(days)}
      detailColor="gold"
      onPress={() => router.push(`/memories/${memory.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: { paddingBottom: space.xl },
});
