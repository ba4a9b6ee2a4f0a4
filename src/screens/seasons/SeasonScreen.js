import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import MoreHorizontalCircle01Icon from '@hugeicons/core-free-icons/MoreHorizontalCircle01Icon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Options } from '../../components/common/Options';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/TextField';
import { AddPlayerSheet } from '../../components/roster/AddPlayerSheet';
import { SeasonMembers } from '../../components/seasons/SeasonMembers';
import { SeasonMenu } from '../../components/seasons/SeasonMenu';
import { SeasonSessions } from '../../components/seasons/SeasonSessions';
import { SeasonTable } from '../../components/standings/SeasonTable';
import { useMemberRoster, useSeason } from '../../hooks/useSeason';
import { useTask } from '../../hooks/useTask';
import { exportSeasonStandings } from '../../store/actions/exports';
import { printSeason } from '../../store/actions/printing';
import { addSeasonMembers, addSession } from '../../store/actions/seasons';

const TAB_OPTIONS = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'standings', label: 'Standings' },
  { value: 'members', label: 'Members' },
];

export const SeasonScreen = ({ season, route, navigation }) => {
  const seasonId = season.id;
  const seasonData = useSeason(seasonId);
  const roster = useMemberRoster(season);
  const [query, setQuery] = useState('');
  const [isAddingMember, setAddingMember] = useState(false);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const tab = TAB_OPTIONS.find(({ value }) => value === route.params.tab)?.value ?? 'sessions';
  const { events, clubPlayers, held } = seasonData;
  const hasMembers = season.memberIds.length > 0;

  const [openNewSession, isAddingSession] = useTask(async () => {
    const eventId = await addSession(seasonId);
    if (!eventId) return;
    navigation.push('Overview', { eventId });
    navigation.push('Roster', { eventId });
  });

  function openImport() {
    setAddingMember(false);
    navigation.navigate('AddMembers', { seasonId });
  }

  const standingsActions = [
    {
      icon: Download04Icon,
      label: 'Export CSV',
      onPress: () => exportSeasonStandings(season, events, clubPlayers),
    },
    {
      icon: PrinterIcon,
      label: 'Print standings',
      onPress: () => printSeason(season, events, clubPlayers, 'standings'),
    },
  ];
  const seasonActions = [
    {
      icon: PencilEdit01Icon,
      label: 'Season Setup',
      onPress: () => navigation.navigate('SeasonSetup', { seasonId }),
    },
    { icon: MoreHorizontalCircle01Icon, label: 'More', onPress: () => setMenuOpen(true) },
  ];
  const toolbar = (
    <>
      <Options
        name="Section"
        minWidth={84}
        options={TAB_OPTIONS}
        value={tab}
        onChange={(selected) => {
          setQuery('');
          navigation.setParams({ tab: selected });
        }}
      />
      {tab !== 'sessions' && hasMembers && (
        <SearchField key={tab} label="Find a member" onSearch={setQuery} />
      )}
    </>
  );
  const endedFooter = held?.length > 0 && (
    <ButtonBar>
      <Button
        label="Print certificates"
        onPress={() => printSeason(season, events, clubPlayers, 'certificates')}
      />
    </ButtonBar>
  );
  const footer = tab !== 'standings' && (
    <ButtonBar>
      {tab === 'sessions' && (
        <Button
          variant={hasMembers ? 'solid' : 'outline'}
          icon={PlusSignIcon}
          label="Add session"
          busy={isAddingSession}
          onPress={openNewSession}
        />
      )}
      {tab === 'members' && hasMembers && (
        <Button icon={PlusSignIcon} label="Add member" onPress={() => setAddingMember(true)} />
      )}
      {!hasMembers && <Button label="Add members" onPress={openImport} />}
    </ButtonBar>
  );

  return (
    <Screen
      title={season.name}
      scroll={false}
      actions={tab === 'standings' && held?.length > 0 ? standingsActions : seasonActions}
      toolbar={toolbar}
      footer={season.ended ? endedFooter : footer}
    >
      {isMenuOpen && <SeasonMenu season={season} onClose={() => setMenuOpen(false)} />}
      {tab === 'sessions' && <SeasonSessions seasonData={seasonData} />}
      {tab === 'standings' && <SeasonTable seasonData={seasonData} query={query} />}
      {tab === 'members' && <SeasonMembers seasonData={seasonData} query={query} />}
      {isAddingMember && (
        <AddPlayerSheet
          title="Add member"
          roster={roster}
          onAdd={(entries) => addSeasonMembers(seasonId, entries)}
          onImport={openImport}
          onClose={() => setAddingMember(false)}
        />
      )}
    </Screen>
  );
};
