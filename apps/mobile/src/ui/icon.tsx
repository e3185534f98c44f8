import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bed from 'lucide-react-native/icons/bed';
import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Diff from 'lucide-react-native/icons/diff';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useColors } from './theme';

const ICONS = {
  add: Plus,
  back: ArrowLeft,
  forward: ChevronRight,
  previous: ChevronLeft,
  expand: ChevronDown,
  collapse: ChevronUp,
  close: X,
  check: Check,
  search: Search,
  edit: Pencil,
  delete: Trash,
  copy: Copy,
  lock: Lock,
  warning: TriangleAlert,
  info: Info,
  patient: UserRound,
  patients: UsersRound,
  calculator: Calculator,
  set: Layers,
  surveillance: CalendarClock,
  protocol: ClipboardList,
  settings: Settings,
  lab: FlaskConical,
  clinic: Stethoscope,
  endoscopy: ScanEye,
  admission: Bed,
  note: FileText,
  trend: ChartLine,
  calendar: Calendar,
  reminder: Bell,
  sign: Diff,
  reset: RotateCcw,
  shield: ShieldCheck,
  export: Upload,
  import: Download,
  checked: SquareCheckBig,
  unchecked: Square,
};

const FIXED_SIZE = { flexShrink: 0 };

export type IconName = keyof typeof ICONS;

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  const colors = useColors();
  const Drawing = ICONS[name];
  return (
    <Drawing aria-hidden size={size} color={color ?? colors.brand} strokeWidth={1.8} style={FIXED_SIZE} />
  );
});
