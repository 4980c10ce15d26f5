import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Cake from 'lucide-react-native/icons/cake';
import Calendar from 'lucide-react-native/icons/calendar';
import Car from 'lucide-react-native/icons/car';
import Hash from 'lucide-react-native/icons/hash';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import User from 'lucide-react-native/icons/user';
import type { Memory } from '@/memories/memory';
import { profileOf, type Profile } from '@/memories/profile';

const BY_TERM: [LucideIcon, string[]][] = [
  [Cake, ['birthday']],
  [PawPrint, ['dog', 'cat', 'pet']],
  [Heart, ['like', 'anniversary']],
  [KeyRound, ['password', 'code', 'pin']],
  [Pill, ['allergic', 'medicine', 'pill']],
  [Car, ['car']],
  [User, ['name']],
];

const BY_SORT: Record<Profile['sort'], LucideIcon> = {
  day: Calendar,
  clock: Calendar,
  place: MapPin,
  number: Hash,
  other: Bookmark,
};

export function iconFor(memory: Memory): LucideIcon {
  const { keyId, keyTerms, sort } = profileOf(memory);
  if (keyId === 'todo') return ListChecks;
  const [icon] = BY_TERM.find(([, terms]) => terms.some((term) => keyTerms.includes(term))) ?? [];
  return icon ?? BY_SORT[sort];
}
