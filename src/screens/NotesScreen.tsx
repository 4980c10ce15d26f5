import NotebookText from 'lucide-react-native/icons/notebook-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { Note } from '@/chat/notes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import { FoldingRow } from '@/components/FoldingRow';
import { Header } from '@/components/Header';
import { Portrait } from '@/components/Portrait';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCompanion } from '@/components/useCompanion';
import { quietly } from '@/lib/async';
import { writtenMoment } from '@/lib/time';

const DELETE = {
  title: 'Delete this note?',
  message: 'I won’t be able to pick up this topic again.',
  action: 'Delete',
};

export function NotesScreen() {
  const { stores } = useCompanion();
  const notes = useStore(stores.notes);
  const confirm = useConfirm();
  const [openNote, setOpenNote] = useState<Note>();

  async function remove(note: Note) {
    if (await confirm(DELETE))
      quietly(stores.notes.save((all) => all.filter(({ id }) => id !== note.id)));
  }

  return (
    <Screen>
      <Header title="Notes" />
      {notes.length === 0 ? (
        <Portrait
          face="thinking"
          title="No notes yet"
          message="After we chat, I jot down what it was about, so that we can pick it up later."
        />
      ) : (
        <ScreenBody>
          <Card>
            {[...notes].reverse().map((note) => {
              const isOpen = note === openNote;
              return (
                <FoldingRow
                  key={note.id}
                  icon={NotebookText}
                  overline={writtenMoment(note.createdAt)}
                  title={note.summary}
                  titleLines={isOpen ? undefined : 2}
                  detail={isOpen ? note.topicTags.join(' · ') : undefined}
                  isOpen={isOpen}
                  onToggle={() => setOpenNote(isOpen ? undefined : note)}
                >
                  <Button
                    look="danger"
                    icon={Trash}
                    label="Delete note"
                    onPress={() => remove(note)}
                  />
                </FoldingRow>
              );
            })}
          </Card>
          <Text type="caption" color="softText" centred>
            Written and kept only on this phone.
          </Text>
        </ScreenBody>
      )}
    </Screen>
  );
}
