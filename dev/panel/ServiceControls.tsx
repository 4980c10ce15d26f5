import { useEffect } from 'react';
import { useCompanion } from '@/components/useCompanion';
import type { StandIns } from '../standIns';
import { Control, Section } from './parts';

const ONLINE_SERVICE = { works: 'works', hangs: 'hangs', refuses: 'refuses' } as const;

export function ServiceControls({ engines, modelFiles, billing, cloudClient }: StandIns) {
  const { subscription } = useCompanion();
  useEffect(() => billing.controls.subscribe(subscription.refresh), [billing, subscription]);

  return (
    <Section title="Engines and the cloud">
      <Control
        label="Built-in model"
        of={engines.controls}
        name="hasBuiltin"
        options={{ present: true, absent: false }}
      />
      <Control
        label="Engine"
        of={engines.controls}
        name="behaviour"
        options={{ works: 'works', fails: 'fails', hangs: 'hangs', 'won’t load': 'cannotLoad' }}
      />
      <Control
        label="Downloads"
        of={modelFiles.controls}
        name="fails"
        options={{ work: false, fail: true }}
      />
      <Control
        label="Plan"
        of={billing.controls}
        name="status"
        options={{ none: 'none', active: 'active', expired: 'expired', unknown: 'unknown' }}
      />
      <Control label="App store" of={billing.controls} name="behaviour" options={ONLINE_SERVICE} />
      <Control label="Cloud" of={cloudClient.controls} name="behaviour" options={ONLINE_SERVICE} />
    </Section>
  );
}
