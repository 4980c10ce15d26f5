import Download from 'lucide-react-native/icons/download';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { Actions } from '@/components/Actions';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CityPicker } from '@/components/CityPicker';
import { LivingFace } from '@/components/LivingFace';
import { Phrase } from '@/components/Phrase';
import { Row } from '@/components/Row';
import { ScreenBody, ScreenFooter } from '@/components/Screen';
import { useCompanion } from '@/components/useCompanion';
import { useDownload } from '@/components/useDownload';
import { WAKE_PHRASE } from '@/conversation/wakePhrase';
import { Step, StepWords, type StepProps } from './Step';

function Welcome({ onNext }: StepProps) {
  return (
    <>
      <Step face="greeting" title="Hi, I’m Pistachio" message="Stand me on your desk and say">
        <Phrase large>{WAKE_PHRASE}</Phrase>
      </Step>
      <ScreenFooter>
        <Actions>
          <Card>
            <Row
              icon={ShieldCheck}
              title="Your voice stays here"
              detail="Audio is never recorded, stored or sent."
            />
          </Card>
          <Button label="Continue" onPress={onNext} />
        </Actions>
      </ScreenFooter>
    </>
  );
}

function Hearing({ onNext }: StepProps) {
  const { permissions } = useCompanion().services;
  return (
    <>
      <Step
        face="listening"
        title="May I listen?"
        message="Your phone will ask about the microphone and speech recognition. I only listen while I’m on screen, and you can switch it off at any time."
      />
      <ScreenFooter>
        <Button label="Continue" onPress={() => permissions.request('microphone').then(onNext)} />
      </ScreenFooter>
    </>
  );
}

function Sounds({ onNext }: StepProps) {
  const { size, start } = useDownload(useCompanion().downloads.ears);
  return (
    <>
      <Step
        face="surprised"
        title="What was that?"
        message="With one small download I can tell a doorbell from a sneeze, and say “Bless you!” It all happens on this phone."
      />
      <ScreenFooter>
        <Actions>
          <Button
            icon={Download}
            label={`Download · ${size}`}
            onPress={async () => (await start()) && onNext()}
          />
          <Button look="plain" label="Not now" onPress={onNext} />
        </Actions>
      </ScreenFooter>
    </>
  );
}

function Home({ onNext }: StepProps) {
  return (
    <>
      <ScreenBody>
        <StepWords title="Where’s our desk?" message="I only use your city for the weather." />
        <CityPicker onPicked={onNext} />
        <LivingFace isActive wearing="weather:clear" style={styles.spareRoom} />
      </ScreenBody>
      <ScreenFooter>
        <Button look="secondary" label="Skip" onPress={onNext} />
      </ScreenFooter>
    </>
  );
}

function WayAround({ onNext }: StepProps) {
  return (
    <>
      <Step face="cheeky" title="All set!" message="Three things to know.">
        <View style={styles.tips}>
          <Card>
            <Row
              icon={Settings}
              title="Hold a corner for Settings"
              detail="Your memories and switches are there."
            />
            <Row
              icon={MessageCircleQuestion}
              title="Tap ? for ideas"
              detail="It lists all the things you can say."
            />
            <Row icon={Hand} title="I’m ticklish" detail="Tap, stroke or hold my face." />
          </Card>
        </View>
      </Step>
      <ScreenFooter>
        <Button label="Let’s go" onPress={onNext} />
      </ScreenFooter>
    </>
  );
}

export const STEPS = [Welcome, Hearing, Sounds, Home, WayAround];

const styles = StyleSheet.create({
  spareRoom: { flex: 1, maxHeight: 280 },
  tips: { alignSelf: 'stretch' },
});
