import { Share } from 'react-native';

export interface TextSharing {
  /** Opens the system share sheet with `message`. */
  shareText(message: string): Promise<void>;
}

export const phoneTextSharing: TextSharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
