import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState, NoMatches } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { SearchField } from '../../components/common/TextField';
import { PLUS_FEATURES } from '../../components/plus/features';
import { OutboxNotice } from '../../components/plus/OutboxNotice';
import { RequestNotice } from '../../components/plus/RequestNotice';
import { RankTable } from '../../components/standings/RankTable';
import { findPlayers } from '../../domain/event/players.js';
import { formatChange, getLadderRows, RATING_EXPLANATION } from '../../domain/plus/ladder.js';
import { countOf } from '../../domain/text.js';
import { useRequest } from '../../hooks/useRequest';
import { exportLadder } from '../../store/actions/exports';
import { printLadder } from '../../store/actions/printing';
import { useAccount, usePlusStatus } from '../../store/plus/account';
import { LADDER_JOB, refreshLadder } from '../../store/plus/ladder';

const describeRow = (row) => ({
  id: row.id,
  name: row.name,
  detail: `${countOf(row.events, 'event')}${row.provisional ? ' · Provisional' : ''}`,
  cells: [],
  figures: [formatChange(row.change), String(row.rating)],
});

export const LadderScreen = ({ navigation }) => {
  const isSubscribed = usePlusStatus() === 'active';
  const ladder = useAccount((account) => account.ladder);
  const request = useRequest(refreshLadder);
  const [query, setQuery] = useState('');
  const rows = ladder ? getLadderRows(ladder) : [];
  const hasRows = rows.length > 0;

  const actions = [
    hasRows && { icon: Download04Icon, label: 'Export CSV', onPress: () => exportLadder(rows) },
    hasRows && { icon: PrinterIcon, label: 'Print ladder', onPress: () => printLadder(rows) },
  ];
  const toolbar = (
    <>
      {!isSubscribed && <Notice title="Read-only" text="Renew Plus to send more events." />}
      <OutboxNotice kinds={[LADDER_JOB]} />
      <RequestNotice request={request} hasCache={hasRows} />
      {hasRows && <SearchField label="Find a player" onSearch={setQuery} />}
    </>
  );
  const footer = isSubscribed && (
    <ButtonBar>
      <Button label="Choose events" onPress={() => navigation.navigate('LadderEvents')} />
    </ButtonBar>
  );
  return (
    <Screen
      title="Ladder"
      width="narrow"
      scroll={!hasRows}
      actions={actions}
      toolbar={toolbar}
      footer={footer}
    >
      {hasRows && (
        <RankTable
          rows={findPlayers(rows, query)}
          columns={[]}
          figures={['Change', 'Rating']}
          describe={describeRow}
          onOpen={(id) => navigation.navigate('LadderPlayer', { clubPlayerId: id })}
          legend={[RATING_EXPLANATION]}
          empty={<NoMatches query={query} />}
        />
      )}
      {ladder && !hasRows && (
        <EmptyState
          {...PLUS_FEATURES.ladder.iconProps}
          title="Nobody is rated yet"
          text={RATING_EXPLANATION}
        />
      )}
      {!ladder && !request.error && <Skeleton rows={6} height={52} />}
    </Screen>
  );
};
