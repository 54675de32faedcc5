// One import per icon: the package's index would add 5 MB to the bundle.
import AddIcon from "iconsax-react-nativejs/dist/cjs/Add";
import ArrowCircleDown2Icon from "iconsax-react-nativejs/dist/cjs/ArrowCircleDown2";
import ArrowDownIcon from "iconsax-react-nativejs/dist/cjs/ArrowDown";
import ArrowDown2Icon from "iconsax-react-nativejs/dist/cjs/ArrowDown2";
import ArrowLeft2Icon from "iconsax-react-nativejs/dist/cjs/ArrowLeft2";
import ArrowRight2Icon from "iconsax-react-nativejs/dist/cjs/ArrowRight2";
import ArrowUpIcon from "iconsax-react-nativejs/dist/cjs/ArrowUp";
import ArrowUp2Icon from "iconsax-react-nativejs/dist/cjs/ArrowUp2";
import BookmarkIcon from "iconsax-react-nativejs/dist/cjs/Bookmark";
import CdIcon from "iconsax-react-nativejs/dist/cjs/Cd";
import ChartIcon from "iconsax-react-nativejs/dist/cjs/Chart";
import ClockIcon from "iconsax-react-nativejs/dist/cjs/Clock";
import CloseCircleIcon from "iconsax-react-nativejs/dist/cjs/CloseCircle";
import CloudCrossIcon from "iconsax-react-nativejs/dist/cjs/CloudCross";
import Crown1Icon from "iconsax-react-nativejs/dist/cjs/Crown1";
import DangerIcon from "iconsax-react-nativejs/dist/cjs/Danger";
import DocumentTextIcon from "iconsax-react-nativejs/dist/cjs/DocumentText";
import DriverIcon from "iconsax-react-nativejs/dist/cjs/Driver";
import Edit2Icon from "iconsax-react-nativejs/dist/cjs/Edit2";
import ExportCurveIcon from "iconsax-react-nativejs/dist/cjs/ExportCurve";
import Folder2Icon from "iconsax-react-nativejs/dist/cjs/Folder2";
import ForwardIcon from "iconsax-react-nativejs/dist/cjs/Forward";
import GalleryIcon from "iconsax-react-nativejs/dist/cjs/Gallery";
import HamburgerMenuIcon from "iconsax-react-nativejs/dist/cjs/HamburgerMenu";
import HeartIcon from "iconsax-react-nativejs/dist/cjs/Heart";
import ImportCurveIcon from "iconsax-react-nativejs/dist/cjs/ImportCurve";
import InfoCircleIcon from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import KeyboardIcon from "iconsax-react-nativejs/dist/cjs/Keyboard";
import LogoutIcon from "iconsax-react-nativejs/dist/cjs/Logout";
import MagicpenIcon from "iconsax-react-nativejs/dist/cjs/Magicpen";
import MessageText1Icon from "iconsax-react-nativejs/dist/cjs/MessageText1";
import MinusCirlceIcon from "iconsax-react-nativejs/dist/cjs/MinusCirlce";
import MonitorMobbileIcon from "iconsax-react-nativejs/dist/cjs/MonitorMobbile";
import MoonIcon from "iconsax-react-nativejs/dist/cjs/Moon";
import MoreIcon from "iconsax-react-nativejs/dist/cjs/More";
import MusicCircleIcon from "iconsax-react-nativejs/dist/cjs/MusicCircle";
import MusicFilterIcon from "iconsax-react-nativejs/dist/cjs/MusicFilter";
import MusicLibrary2Icon from "iconsax-react-nativejs/dist/cjs/MusicLibrary2";
import MusicnoteIcon from "iconsax-react-nativejs/dist/cjs/Musicnote";
import MusicPlaylistIcon from "iconsax-react-nativejs/dist/cjs/MusicPlaylist";
import MusicSquareIcon from "iconsax-react-nativejs/dist/cjs/MusicSquare";
import MusicSquareAddIcon from "iconsax-react-nativejs/dist/cjs/MusicSquareAdd";
import NextIcon from "iconsax-react-nativejs/dist/cjs/Next";
import PauseIcon from "iconsax-react-nativejs/dist/cjs/Pause";
import PreviousIcon from "iconsax-react-nativejs/dist/cjs/Previous";
import Profile2UserIcon from "iconsax-react-nativejs/dist/cjs/Profile2User";
import ProfileCircleIcon from "iconsax-react-nativejs/dist/cjs/ProfileCircle";
import RecordIcon from "iconsax-react-nativejs/dist/cjs/Record";
import Refresh2Icon from "iconsax-react-nativejs/dist/cjs/Refresh2";
import RepeateMusicIcon from "iconsax-react-nativejs/dist/cjs/RepeateMusic";
import RepeateOneIcon from "iconsax-react-nativejs/dist/cjs/RepeateOne";
import SearchNormal1Icon from "iconsax-react-nativejs/dist/cjs/SearchNormal1";
import Setting2Icon from "iconsax-react-nativejs/dist/cjs/Setting2";
import ShieldTickIcon from "iconsax-react-nativejs/dist/cjs/ShieldTick";
import ShuffleIcon from "iconsax-react-nativejs/dist/cjs/Shuffle";
import SmsIcon from "iconsax-react-nativejs/dist/cjs/Sms";
import SortIcon from "iconsax-react-nativejs/dist/cjs/Sort";
import SoundIcon from "iconsax-react-nativejs/dist/cjs/Sound";
import Sun1Icon from "iconsax-react-nativejs/dist/cjs/Sun1";
import TaskIcon from "iconsax-react-nativejs/dist/cjs/Task";
import TickCircleIcon from "iconsax-react-nativejs/dist/cjs/TickCircle";
import TrashIcon from "iconsax-react-nativejs/dist/cjs/Trash";
import VolumeCrossIcon from "iconsax-react-nativejs/dist/cjs/VolumeCross";
import VolumeHighIcon from "iconsax-react-nativejs/dist/cjs/VolumeHigh";
import WifiIcon from "iconsax-react-nativejs/dist/cjs/Wifi";
import { PlayIcon } from "./play-icon";

export const ICONS = {
	account: ProfileCircleIcon,
	add: AddIcon,
	addToPlaylist: MusicSquareAddIcon,
	album: MusicSquareIcon,
	artist: Profile2UserIcon,
	back: ArrowLeft2Icon,
	chapters: BookmarkIcon,
	checked: TickCircleIcon,
	chevronDown: ArrowDown2Icon,
	chevronRight: ArrowRight2Icon,
	chevronUp: ArrowUp2Icon,
	close: CloseCircleIcon,
	delete: TrashIcon,
	devices: MonitorMobbileIcon,
	directory: Folder2Icon,
	disc: CdIcon,
	download: ArrowCircleDown2Icon,
	dragHandle: HamburgerMenuIcon,
	edit: Edit2Icon,
	favorite: HeartIcon,
	file: DocumentTextIcon,
	image: GalleryIcon,
	info: InfoCircleIcon,
	keyboard: KeyboardIcon,
	library: MusicLibrary2Icon,
	lyrics: MessageText1Icon,
	mail: SmsIcon,
	mix: MusicCircleIcon,
	more: MoreIcon,
	mostPlayed: ChartIcon,
	moveDown: ArrowDownIcon,
	moveUp: ArrowUpIcon,
	muted: VolumeCrossIcon,
	next: NextIcon,
	offline: CloudCrossIcon,
	pause: PauseIcon,
	plan: Crown1Icon,
	play: PlayIcon,
	playNext: ForwardIcon,
	playlist: MusicPlaylistIcon,
	previous: PreviousIcon,
	privacy: ShieldTickIcon,
	queue: MusicFilterIcon,
	recent: ClockIcon,
	remove: MinusCirlceIcon,
	repair: MagicpenIcon,
	repeat: RepeateMusicIcon,
	repeatOne: RepeateOneIcon,
	retry: Refresh2Icon,
	saveFile: ImportCurveIcon,
	search: SearchNormal1Icon,
	select: TaskIcon,
	settings: Setting2Icon,
	shuffle: ShuffleIcon,
	signOut: LogoutIcon,
	sleepTimer: MoonIcon,
	song: MusicnoteIcon,
	sort: SortIcon,
	sound: SoundIcon,
	storage: DriverIcon,
	theme: Sun1Icon,
	unchecked: RecordIcon,
	upload: ExportCurveIcon,
	volume: VolumeHighIcon,
	warning: DangerIcon,
	wifi: WifiIcon,
};

export type IconName = keyof typeof ICONS;
