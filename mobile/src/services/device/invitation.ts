import { Share } from 'react-native';

export const INVITATION_ROUTE: 'send' | 'copy' = 'send';

/** Resolves to false if the invitation could not be handed over. */
export const handOverInvitation = (message: string): Promise<boolean> =>
  Share.share({ message }).then(
    () => true,
    () => false,
  );
