import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useStore } from 'zustand';
import { consentRulesSchema } from '@/cloud/consent';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CLOUD_FEATURES } from '@/components/cloudFeatures';
import { LinkRow, Row } from '@/components/Row';
import { useCompanion } from '@/components/useCompanion';
import { capitalise } from '@/lib/text';

export function CloudCard() {
  const { subscription, consentRules } = useCompanion().stores;
  const { lastKnown } = useStore(subscription);
  const rules = useStore(consentRules);
  const allowed = consentRulesSchema.keyof().options.filter((type) => rules[type] === 'always');

  return (
    <Card heading="Cloud">
      <LinkRow
        icon={Sparkles}
        title="Subscription"
        value={capitalise(lastKnown)}
        onPress={() => router.push('/subscription')}
      />
      {allowed.map((type) => (
        <Row
          key={type}
          icon={CLOUD_FEATURES[type].icon}
          title={CLOUD_FEATURES[type].title}
          detail="Always allowed"
          trailing={
            <Button
              look="secondary"
              label="Ask me"
              onPress={() => consentRules.update((before) => ({ ...before, [type]: 'ask' }))}
            />
          }
        />
      ))}
    </Card>
  );
}
