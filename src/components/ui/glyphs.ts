import Activity from 'lucide-react-native/icons/activity';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BatteryPlus from 'lucide-react-native/icons/battery-plus';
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
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Moon from 'lucide-react-native/icons/moon';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareParking from 'lucide-react-native/icons/square-parking';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

// One by one, since the package's index would bundle all of them.
export const GLYPHS = {
  battery: BatteryMedium,
  batteryLow: BatteryLow,
  batteryWarning: BatteryWarning,
  bell: Bell,
  block: Ban,
  bluetooth: Bluetooth,
  bluetoothOff: BluetoothOff,
  bolt: Zap,
  bus: BusFront,
  calendar: CalendarDays,
  camper: Caravan,
  car: CarFront,
  charging: BatteryCharging,
  chart: ChartLine,
  check: Check,
  checklist: ClipboardCheck,
  circle: Circle,
  clock: Clock,
  close: X,
  columns: Columns3,
  critical: OctagonAlert,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  engine: Gauge,
  falling: TrendingDown,
  filter: SlidersHorizontal,
  fits: BadgeCheck,
  group: Warehouse,
  health: HeartPulse,
  help: LifeBuoy,
  info: Info,
  invite: UserPlus,
  key: KeyRound,
  language: Languages,
  leave: LogOut,
  left: ChevronLeft,
  lights: Lightbulb,
  link: ExternalLink,
  mail: Mail,
  moon: Moon,
  more: Ellipsis,
  note: MessageSquareText,
  offline: CloudOff,
  parked: SquareParking,
  pending: CloudUpload,
  people: Users,
  person: User,
  phone: Smartphone,
  plug: PlugZap,
  plus: Plus,
  radar: Radar,
  ready: CircleCheck,
  repeat: Repeat,
  replace: BatteryPlus,
  report: FileText,
  right: ChevronRight,
  search: Search,
  select: ListChecks,
  send: Send,
  settings: Settings,
  share: Share2,
  shield: ShieldCheck,
  spreadsheet: FileSpreadsheet,
  sync: RefreshCw,
  theme: SunMoon,
  trash: Trash,
  truck: Truck,
  undo: Undo2,
  uninvite: UserMinus,
  unlink: Unlink,
  up: ChevronUp,
  upload: Upload,
  warning: TriangleAlert,
  wrench: Wrench,
};
