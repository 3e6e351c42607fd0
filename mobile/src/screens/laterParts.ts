// What the first screen doesn't need. On the web this is a script of its own, with the libraries that only it uses.
export { WeekdaysField } from '@/components/forms/WeekdaysField';
export { SheetHost } from '@/components/sheets/SheetHost';
export { UndoToast } from '@/components/toast/UndoToast';
export { prepareDates } from '@/locales/dates';
export { keepAppOffline } from '@/services/device/releases';
export { WhoAreYouOffer } from './people/WhoAreYouOffer';
export { RoomScreen } from './room/RoomScreen';
export { AddRoomSheet } from './rooms/AddRoomSheet';
export { RoomMenu } from './rooms/RoomMenu';
export { SettingsScreen } from './settings/SettingsScreen';
export { TodayScreen } from './today/TodayScreen';
export { JoinScreen } from './sharing/JoinScreen';
export { ShareScreen } from './sharing/ShareScreen';
