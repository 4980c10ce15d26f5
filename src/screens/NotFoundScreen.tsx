import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { Portrait } from '@/components/Portrait';
import { Screen, ScreenFooter } from '@/components/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <Portrait
        face="confused"
        title="Nothing grows here"
        message="I can’t find what that was pointing to."
      />
      <ScreenFooter>
        <Button label="Back to Pistachio" onPress={() => router.dismissTo('/')} />
      </ScreenFooter>
    </Screen>
  );
}
