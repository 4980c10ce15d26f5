import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/Confirm';
import { useCompanion } from '@/components/useCompanion';
import { eraseAllData } from '@/companion/eraseAllData';
import { listed } from '@/lib/text';

const QUESTION = {
  title: 'Erase all data?',
  message:
    'This erases your memories, notes, photos, game bests and our bond, along with your city, alarms, ' +
    'saved lookups, cloud permissions and what we’re talking about. It can’t be undone.\n\n' +
    'Your switches, subscription and downloads stay.',
  action: 'Erase everything',
};

export function EraseButton() {
  const companion = useCompanion();
  const confirm = useConfirm();

  async function erase() {
    if (!(await confirm(QUESTION))) return;
    const failed = await eraseAllData(companion);
    companion.notice.setState(
      failed.length > 0
        ? `I couldn’t erase ${listed(failed)}. Please try again.`
        : 'Everything has been erased.',
    );
  }

  return <Button look="danger" icon={Trash} label="Erase all data" onPress={erase} />;
}
