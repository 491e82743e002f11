import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BusFront from 'lucide-react-native/icons/bus-front';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarFront from 'lucide-react-native/icons/car-front';
import Caravan from 'lucide-react-native/icons/caravan';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Replace from 'lucide-react-native/icons/replace';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Unlink from 'lucide-react-native/icons/unlink';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

// One by one, since the package's index would bundle all of them.
export const GLYPHS = {
  battery: BatteryMedium,
  batteryLow: BatteryLow,
  batteryWarning: BatteryWarning,
  bell: Bell,
  bluetooth: Bluetooth,
  bluetoothOff: BluetoothOff,
  bolt: Zap,
  bus: BusFront,
  calendar: CalendarDays,
  camper: Caravan,
  car: CarFront,
  chart: ChartLine,
  check: Check,
  circle: Circle,
  clock: Clock,
  close: X,
  critical: OctagonAlert,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  falling: TrendingDown,
  fits: BadgeCheck,
  health: HeartPulse,
  info: Info,
  invite: UserPlus,
  key: KeyRound,
  language: Languages,
  leave: LogOut,
  left: ChevronLeft,
  mail: Mail,
  more: Ellipsis,
  offline: CloudOff,
  pending: CloudUpload,
  people: Users,
  person: User,
  phone: Smartphone,
  plus: Plus,
  radar: Radar,
  ready: CircleCheck,
  repeat: Repeat,
  replace: Replace,
  right: ChevronRight,
  search: Search,
  select: ListChecks,
  settings: Settings,
  spreadsheet: FileSpreadsheet,
  sync: RefreshCw,
  theme: SunMoon,
  trash: Trash,
  truck: Truck,
  uninvite: UserMinus,
  unlink: Unlink,
  up: ChevronUp,
  upload: Upload,
  warning: TriangleAlert,
  wrench: Wrench,
};
