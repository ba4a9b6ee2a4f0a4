import Calculator01Icon from '@hugeicons/core-free-icons/Calculator01Icon';
import ChampionIcon from '@hugeicons/core-free-icons/ChampionIcon';
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import GridViewIcon from '@hugeicons/core-free-icons/GridViewIcon';
import Home01Icon from '@hugeicons/core-free-icons/Home01Icon';
import Megaphone01Icon from '@hugeicons/core-free-icons/Megaphone01Icon';
import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon';
import QrCodeIcon from '@hugeicons/core-free-icons/QrCodeIcon';
import TransactionHistoryIcon from '@hugeicons/core-free-icons/TransactionHistoryIcon';
import Tv01Icon from '@hugeicons/core-free-icons/Tv01Icon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';

/** The parts of an event, by screen name, as the side rail and the overview list them. */
export const SECTIONS = {
  Overview: { label: 'Overview', icon: Home01Icon },
  Roster: { label: 'Roster', icon: UserGroupIcon, color: 'teal' },
  Rounds: { label: 'Rounds', icon: GridViewIcon, color: 'indigo' },
  ScoreEntry: { label: 'Scores', icon: Calculator01Icon, color: 'pink' },
  Standings: { label: 'Standings', icon: ChampionIcon, color: 'orange' },
  PrintCentre: { label: 'Print', icon: PrinterIcon, color: 'green' },
  BoardControls: { label: 'Wall board', icon: Tv01Icon, color: 'purple' },
  Messages: { label: 'Messages', icon: Megaphone01Icon, color: 'red' },
  LiveShare: { label: 'Live share', icon: QrCodeIcon, color: 'blue' },
  History: { label: 'History', icon: TransactionHistoryIcon, color: 'amber' },
  Export: { label: 'Export', icon: Download04Icon, color: 'grey' },
};

/** A section's icon and colour, for its empty states and rows. */
export const lookOf = (screen) => ({ icon: SECTIONS[screen].icon, color: SECTIONS[screen].color });
