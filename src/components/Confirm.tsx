import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Behind } from './Behind';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

interface Question {
  title: string;
  message: string;
  action: string;
  refusal?: string;
  /** For an action that loses nothing. */
  isHarmless?: boolean;
}

interface OpenQuestion extends Question {
  answer(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Asks the owner in a dialog, and resolves to whether they went ahead. */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<OpenQuestion>();
  const confirm = useCallback(async (question: Question) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((answer) => setOpen({ ...question, answer }));
    setOpen(undefined);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={confirm}>
      <Behind isCovered={open !== undefined}>{children}</Behind>
      {open && <Dialog {...open} />}
    </ConfirmContext>
  );
}

function Dialog({ title, message, action, refusal = 'Cancel', isHarmless, answer }: OpenQuestion) {
  useBackButton(() => answer(false));
  return (
    <Overlay>
      <Text role="heading" type="heading">
        {title}
      </Text>
      <Text color="softText">{message}</Text>
      <Button
        look={isHarmless ? 'primary' : 'danger'}
        label={action}
        onPress={() => answer(true)}
      />
      <Button look="plain" label={refusal} onPress={() => answer(false)} />
    </Overlay>
  );
}
