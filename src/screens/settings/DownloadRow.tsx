import type { LucideIcon } from 'lucide-react-native';
import DownloadIcon from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { space } from '@/components/theme/tokens';
import { useDownload } from '@/components/useDownload';
import type { Download } from '@/downloads/download';

export function DownloadRow({
  icon,
  title,
  download,
}: {
  icon: LucideIcon;
  title: string;
  download: Download;
}) {
  const { state, progress, description, start, remove } = useDownload(download);
  const isRunning = state === 'downloading';
  const isBegun = progress > 0;

  const actions = isRunning ? (
    <IconButton icon={X} label={`Cancel download: ${title}`} onPress={download.cancel} />
  ) : (
    <>
      {isBegun && <IconButton icon={Trash} label={`Remove: ${title}`} onPress={remove} />}
      {state !== 'ready' && (
        <IconButton
          primary
          icon={isBegun ? Play : DownloadIcon}
          label={`${isBegun ? 'Resume' : 'Download'}: ${title}`}
          onPress={start}
        />
      )}
    </>
  );

  return (
    <>
      <Row
        icon={icon}
        title={title}
        detail={description}
        detailColor={state === 'failed' ? 'danger' : 'softText'}
        trailing={actions}
      />
      {(isRunning || isBegun) && state !== 'ready' && (
        <View style={styles.progress}>
          <ProgressBar label={title} progress={progress} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { padding: space.row, paddingTop: 0 } });
