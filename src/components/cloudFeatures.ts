import Globe from 'lucide-react-native/icons/globe';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ScanSearch from 'lucide-react-native/icons/scan-search';

/** How the Subscription screen, the consent sheet and Settings speak of each cloud feature. */
export const CLOUD_FEATURES = {
  chat: {
    icon: MessagesSquare,
    title: 'Cloud conversation',
    detail: 'Richer replies, written by a larger model',
    question: 'Ask the cloud?',
    plural: 'cloud chats',
  },
  vision: {
    icon: ScanSearch,
    title: 'Recognising things',
    detail: 'Hold something up and ask “what is this?”',
    question: 'Send this picture?',
    plural: 'pictures',
  },
  search: {
    icon: Globe,
    title: 'Web search',
    detail: 'Answers from the live web',
    question: 'Search the web?',
    plural: 'searches',
  },
};
