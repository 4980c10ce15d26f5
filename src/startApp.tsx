import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { CompanionProvider } from '@/components/CompanionProvider';
import type { Services } from '@/services';
import { routes } from './routes';

/** Starts the app on the services that an entry hands in, inside that entry's frame. */
export function startApp(
  services: Services,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
) {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <CompanionProvider services={services}>
      <Frame>
        <ExpoRoot context={routes} />
      </Frame>
    </CompanionProvider>
  ));
}
