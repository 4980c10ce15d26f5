import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { GROUPS, type Help } from '@/commands/command';
import { commands } from '@/commands/commands';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StillFace } from '@/components/face/StillFace';
import { FoldingRow } from '@/components/FoldingRow';
import { Header } from '@/components/Header';
import { Phrase } from '@/components/Phrase';
import { LinkRow } from '@/components/Row';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCompanion } from '@/components/useCompanion';
import { WAKE_PHRASE } from '@/conversation/wakePhrase';

const rows = commands
  .flatMap((command) => command.help)
  .sort((a, b) => Number(b.isMain ?? false) - Number(a.isMain ?? false));

export function ThingsToSayScreen() {
  const { conversation, goTo } = useCompanion();
  const [openRow, setOpenRow] = useState<Help>();

  function start([example = '']: string[]) {
    goTo('/');
    conversation.replyTo(example);
  }

  return (
    <Screen>
      <Header title="Things to Say" />
      <ScreenBody>
        <Text color="softText">Start with “{WAKE_PHRASE}”. Your own words work too.</Text>
        <Card>
          <LinkRow
            icon={Settings}
            title="Settings"
            detail="Or hold any corner of my face"
            onPress={() => router.push('/settings')}
          />
        </Card>
        {GROUPS.map((group) => (
          <Card key={group} heading={group}>
            {rows
              .filter((row) => row.group === group)
              .map((row) => (
                <FoldingRow
                  key={row.title}
                  leading={<StillFace tag={row.face} level={1} width={52} />}
                  title={row.title}
                  isOpen={row === openRow}
                  onToggle={() => setOpenRow(row === openRow ? undefined : row)}
                >
                  {row.examples.map((example) => (
                    <Phrase key={example}>{example}</Phrase>
                  ))}
                  {row.canStart && (
                    <Button icon={Play} label="Start" onPress={() => start(row.examples)} />
                  )}
                </FoldingRow>
              ))}
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
