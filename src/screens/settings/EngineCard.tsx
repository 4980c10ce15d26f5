import Brain from 'lucide-react-native/icons/brain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Row, type RowProps } from '@/components/Row';
import { colors } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import type { Settings } from '@/state/settings';
import { DownloadRow } from './DownloadRow';

export function EngineCard() {
  const { stores, services, downloads } = useCompanion();
  const hasBuiltin = services.engines.hasBuiltin();
  const usesBuiltin =
    useStore(stores.settings, (settings) => settings.engine === 'builtin') && hasBuiltin;
  const choose = (engine: Settings['engine']) =>
    stores.settings.update((settings) => ({ ...settings, engine }));

  return (
    <Card heading="Conversation engine">
      {hasBuiltin ? (
        <Choice
          icon={Zap}
          title="Built-in"
          detail="Answers in about a second"
          isChosen={usesBuiltin}
          onPress={() => choose('builtin')}
        />
      ) : (
        <Row icon={Zap} title="Built-in" detail="This phone has no built-in model" />
      )}
      <Choice
        icon={Smartphone}
        title="Downloaded"
        detail="Talks offline, with the brain below"
        isChosen={!usesBuiltin}
        onPress={() => choose('downloaded')}
      />
      <DownloadRow icon={Brain} title="Brain" download={downloads.brain} />
    </Card>
  );
}

function Choice({ isChosen, ...row }: RowProps & { isChosen: boolean }) {
  const mark = isChosen ? (
    <CircleCheck color={colors.accent} />
  ) : (
    <Circle color={colors.softText} />
  );
  return <Row {...row} role="radio" aria-checked={isChosen} trailing={mark} />;
}
