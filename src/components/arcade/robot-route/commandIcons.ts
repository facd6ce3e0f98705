import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { Command } from '../../../games/robot-route/program';

export const COMMAND_ICONS: Record<Command, LucideIcon> = {
  forward: ArrowUp,
  left: RotateCcw,
  right: RotateCw,
};
