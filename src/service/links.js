import { Platform, Share } from 'react-native';

export const canShareLink = true;

export const shareLink = (url) => Share.share(Platform.OS === 'ios' ? { url } : { message: url });
