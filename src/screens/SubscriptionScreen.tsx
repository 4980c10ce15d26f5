import { format } from 'date-fns/format';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ExpressionTag } from '@/character/tags';
import type { SubscriptionRecord } from '@/cloud/subscription';
import { Actions } from '@/components/Actions';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CLOUD_FEATURES } from '@/components/cloudFeatures';
import { StillFace } from '@/components/face/StillFace';
import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen, ScreenBody, ScreenFooter } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { useIsOnItsSide } from '@/components/useIsOnItsSide';
import { quietly } from '@/lib/async';

const LAST_KNOWN = { none: 'not subscribed', active: 'subscribed', expired: 'expired' };

function standingOf({ status, lastKnown, expiresAt }: SubscriptionRecord): {
  face: ExpressionTag;
  title: string;
  detail: string;
} {
  const date = expiresAt && format(expiresAt, 'd MMMM yyyy');
  switch (status) {
    case 'none':
      return {
        face: 'amazed',
        title: 'Not subscribed',
        detail: 'A monthly plan adds three cloud features. Everything else is yours without it.',
      };
    case 'active':
      return {
        face: 'loving',
        title: 'Subscribed',
        detail: date ? `Thank you! Your plan runs until ${date}.` : 'Thank you!',
      };
    case 'expired':
      return {
        face: 'calm',
        title: 'Expired',
        detail: date ? `Your plan ended on ${date}.` : 'Your plan has ended.',
      };
    case 'unknown':
      return {
        face: 'confused',
        title: 'I can’t reach the store',
        detail: `Last known status: ${LAST_KNOWN[lastKnown]}. Try Restore in a moment.`,
      };
  }
}

export function SubscriptionScreen() {
  const { stores, subscription, notice } = useCompanion();
  const record = useStore(stores.subscription);
  const isBusy = useStore(subscription.isBusy);
  const isOnItsSide = useIsOnItsSide();
  const [price, setPrice] = useState<string>();
  const { face, title, detail } = standingOf(record);

  useEffect(() => void subscription.refresh(), [subscription]);
  useEffect(() => quietly(subscription.price().then(setPrice)), [subscription, record.status]);

  async function subscribe() {
    if ((await subscription.purchase()) === 'refused')
      notice.setState('The purchase didn’t go through, so nothing has changed.');
  }

  async function restore() {
    const result = await subscription.restore();
    if (result === 'unknown') notice.setState('I still can’t reach the store.');
    else if (result && result !== 'active')
      notice.setState('The store found no active plan to restore.');
  }

  return (
    <Screen>
      <Header title="Subscription" />
      <ScreenBody>
        <View style={styles.standing}>
          {!isOnItsSide && <StillFace tag={face} level={10} width={140} />}
          <Text role="heading" type="heading" centred>
            {title}
          </Text>
          <Text color="softText" centred>
            {detail}
          </Text>
        </View>
        <Card heading="What the plan adds">
          {Object.values(CLOUD_FEATURES).map((feature) => (
            <Row
              key={feature.title}
              icon={feature.icon}
              title={feature.title}
              detail={feature.detail}
            />
          ))}
        </Card>
        <Card>
          <Row
            icon={ShieldCheck}
            title="I ask before I send"
            detail="Your voice, memories and notes never leave this phone."
          />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <Actions>
          {record.lastKnown !== 'active' && (
            <Button
              label={price ? `Subscribe · ${price} a month` : 'Subscribe'}
              onPress={subscribe}
              disabled={isBusy || !price}
            />
          )}
          <Button
            look="secondary"
            label={isBusy ? 'Waiting for the store…' : 'Restore'}
            onPress={restore}
            disabled={isBusy}
          />
        </Actions>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ standing: { alignItems: 'center', gap: space.xs } });
