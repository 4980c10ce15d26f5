import type { ErrorBoundaryProps } from 'expo-router';
import { Button } from '@/components/Button';
import { Portrait } from '@/components/Portrait';
import { Screen, ScreenFooter } from '@/components/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <Portrait
        face="motion:shake"
        title="Oops, I got in a tangle"
        message="Everything you’ve told me is still safe."
      />
      <ScreenFooter>
        <Button label="Back to Pistachio" onPress={retry} />
      </ScreenFooter>
    </Screen>
  );
}
