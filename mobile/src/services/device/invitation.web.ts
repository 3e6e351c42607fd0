import { setStringAsync } from 'expo-clipboard';

export const INVITATION_ROUTE: 'send' | 'copy' = 'copy';

export const handOverInvitation = (message: string): Promise<boolean> => setStringAsync(message);
