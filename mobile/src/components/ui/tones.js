import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors } from '@/styles/colors';

export const TONES = {
  neutral: { ground: 'bg-fill', text: 'text-body', color: colors.body, icon: Info },
  info: { ground: 'bg-link-tint', text: 'text-link', color: colors.link, icon: Info },
  success: {
    ground: 'bg-success-tint',
    text: 'text-success',
    color: colors.success,
    icon: CircleCheck,
  },
  warning: {
    ground: 'bg-warning-tint',
    text: 'text-warning',
    color: colors.warning,
    icon: TriangleAlert,
  },
  danger: {
    ground: 'bg-danger-tint',
    text: 'text-danger',
    color: colors.danger,
    icon: CircleAlert,
  },
};
