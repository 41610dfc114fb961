import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HardHat from 'lucide-react-native/icons/hard-hat';

export const ROLE_ICONS = { seeker: HardHat, employer: Building, reviewer: ClipboardCheck };
