import ChartIncreaseIcon from '@hugeicons/core-free-icons/ChartIncreaseIcon';
import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon';
import { lookOf } from '../event/sections';

export const PLUS_FEATURES = {
  live: {
    name: 'Live share',
    iconProps: lookOf('LiveShare'),
    text: 'Players follow seats, the clock and standings on their own phones, check in, and send in their table’s scores.',
  },
  ladder: {
    name: 'Ladder',
    screen: 'Ladder',
    iconProps: { icon: ChartIncreaseIcon, color: 'orange' },
    text: 'One rating for every club player, across all your events.',
  },
  backups: {
    name: 'Cloud Backups',
    screen: 'CloudBackups',
    iconProps: { icon: CloudUploadIcon, color: 'teal' },
    text: 'Keep events in your account and restore them on any device.',
  },
};
