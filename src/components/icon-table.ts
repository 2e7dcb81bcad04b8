import type { SFSymbol } from 'expo-symbols';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Crop from 'lucide-react-native/icons/crop';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Film from 'lucide-react-native/icons/film';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Maximize from 'lucide-react-native/icons/maximize';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Pause from 'lucide-react-native/icons/pause';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Signature from 'lucide-react-native/icons/signature';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Spline from 'lucide-react-native/icons/spline';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

/** The SF Symbol for iOS and the Lucide glyph for other platforms. */
export const ICONS = {
  account: ['person.crop.circle', CircleUser],
  addPerson: ['person.badge.plus', UserPlus],
  addPhoto: ['plus.rectangle.on.rectangle', ImagePlus],
  back: ['chevron.left', ChevronLeft],
  block: ['nosign', Ban],
  calendar: ['calendar', Calendar],
  chat: ['message', MessageCircle],
  check: ['checkmark', Check],
  checkCircle: ['checkmark.circle', CircleCheck],
  chevronDown: ['chevron.down', ChevronDown],
  chevronRight: ['chevron.right', ChevronRight],
  circle: ['circle', Circle],
  clock: ['clock', Clock],
  close: ['xmark', X],
  cloudDownload: ['icloud.and.arrow.down', CloudDownload],
  cloudOff: ['icloud.slash', CloudOff],
  crop: ['crop', Crop],
  crosshair: ['scope', Crosshair],
  download: ['square.and.arrow.down', Download],
  duplicate: ['plus.square.on.square', Copy],
  edit: ['pencil', Pencil],
  error: ['exclamationmark.circle', CircleAlert],
  expand: ['arrow.up.left.and.arrow.down.right', Maximize],
  externalLink: ['arrow.up.right.square', ExternalLink],
  eye: ['eye', Eye],
  eyeOff: ['eye.slash', EyeOff],
  face: ['face.dashed', ScanFace],
  film: ['film', Film],
  flag: ['flag', Flag],
  folder: ['folder', Folder],
  info: ['info.circle', Info],
  key: ['key', KeyRound],
  layers: ['square.stack.3d.up', Layers],
  lock: ['lock', Lock],
  microphone: ['mic', Mic],
  microphoneOff: ['mic.slash', MicOff],
  minus: ['minus', Minus],
  missingPhoto: ['questionmark.square.dashed', ImageOff],
  more: ['ellipsis', Ellipsis],
  motion: ['scribble', Spline],
  music: ['music.note', Music],
  muted: ['speaker.slash', VolumeX],
  offline: ['wifi.slash', WifiOff],
  palette: ['paintpalette', Palette],
  pause: ['pause.fill', Pause],
  people: ['person.2', Users],
  person: ['person', User],
  pet: ['pawprint', PawPrint],
  photo: ['photo', Image],
  photos: ['photo.on.rectangle', Images],
  play: ['play.fill', Play],
  plus: ['plus', Plus],
  redo: ['arrow.uturn.forward', Redo2],
  repeat: ['repeat', Repeat],
  reset: ['arrow.counterclockwise', RotateCcw],
  restart: ['backward.end.fill', SkipBack],
  retry: ['arrow.clockwise', RefreshCw],
  rotate: ['rotate.right', RotateCw],
  search: ['magnifyingglass', Search],
  selectAll: ['checklist', ListChecks],
  send: ['paperplane', Send],
  settings: ['gearshape', Settings],
  share: ['square.and.arrow.up', Share],
  shuffle: ['shuffle', Shuffle],
  signOut: ['rectangle.portrait.and.arrow.right', LogOut],
  signature: ['signature', Signature],
  sliders: ['slider.horizontal.3', SlidersHorizontal],
  sort: ['arrow.up.arrow.down', ArrowUpDown],
  sparkles: ['sparkles', Sparkles],
  storage: ['internaldrive', HardDrive],
  swap: ['arrow.left.arrow.right', ArrowLeftRight],
  text: ['textformat', Type],
  timer: ['timer', Timer],
  trash: ['trash', Trash2],
  undo: ['arrow.uturn.backward', Undo2],
  warning: ['exclamationmark.triangle', TriangleAlert],
  waveform: ['waveform', AudioWaveform],
  zoomIn: ['plus.magnifyingglass', ZoomIn],
  zoomOut: ['minus.magnifyingglass', ZoomOut],
} as const satisfies Record<string, readonly [SFSymbol, unknown]>;

export type IconName = keyof typeof ICONS;

export interface IconGlyphProps {
  readonly name: IconName;
  readonly size: number;
  readonly color: string;
}
