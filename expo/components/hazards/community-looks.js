import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

export const SYNC_LOOKS = {
    queued: { glyph: Clock, tone: 'warning' },
    rejected: { glyph: CircleX, tone: 'danger' },
    sent: { glyph: CircleCheck, tone: 'accent' },
};

export const VOTE_GLYPHS = { confirm: ThumbsUp, dismiss: ThumbsDown };
