import { FlashList } from '@shopify/flash-list';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROUPS, type Help } from '@/commands/command';
import { commands } from '@/commands/commands';
import { Button } from '@/components/Button';
import { Card, CardSlice, slicesOf } from '@/components/Card';
import { StillFace } from '@/components/face/StillFace';
import { FoldingRow } from '@/components/FoldingRow';
import { Header } from '@/components/Header';
import { openSettings } from '@/components/navigation';
import { Phrase } from '@/components/Phrase';
import { LinkRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { WAKE_PHRASE } from '@/conversation/wakePhrase';

const ROWS = GROUPS.flatMap((group) => {
  const rows = commands.flatMap(({ help }) => help).filter((row) => row.group === group);
  return slicesOf(group, [
    ...rows.filter((row) => row.isMain),
    ...rows.filter((row) => !row.isMain),
  ]);
});

export function ThingsToSayScreen() {
  const [openRow, setOpenRow] = useState<Help>();
  return (
    <Screen>
      <Header title="Things to Say" />
      <FlashList
        data={ROWS}
        extraData={openRow}
        keyExtractor={({ entry }) => entry.title}
        contentContainerStyle={styles.list}
        ListHeaderComponent={Introduction}
        renderItem={({ item: { entry: row, ...slice } }) => (
          <CardSlice {...slice}>
            <FoldingRow
              leading={<StillFace tag={row.face} level={1} width={52} />}
              title={row.title}
              isOpen={row === openRow}
              onToggle={() => setOpenRow(row === openRow ? undefined : row)}
            >
              <Examples {...row} />
            </FoldingRow>
          </CardSlice>
        )}
      />
    </Screen>
  );
}

function Introduction() {
  return (
    <View style={styles.introduction}>
      <Text color="softText">Start with “{WAKE_PHRASE}”. Your own words work too.</Text>
      <Card>
        <LinkRow
          icon={Settings}
          title="Settings"
          detail="Or hold a corner of my face"
          onPress={openSettings}
        />
      </Card>
    </View>
  );
}

function Examples({ examples, canStart }: Help) {
  const { conversation, goTo } = useCompanion();

  function start() {
    goTo('/');
    conversation.replyTo(examples[0]);
  }

  return (
    <>
      {examples.map((example) => (
        <Phrase key={example}>{example}</Phrase>
      ))}
      {canStart && <Button icon={Play} label="Start" onPress={start} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
  introduction: { gap: space.lg, paddingBottom: space.lg },
});
