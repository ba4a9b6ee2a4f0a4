import FilterHorizontalIcon from '@hugeicons/core-free-icons/FilterHorizontalIcon';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Labelled } from '../../components/common/Labelled';
import { Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { Heading } from '../../components/common/Text';
import { lookOf } from '../../components/event/sections';
import { DocumentChoices, getDefaultChoices } from '../../components/print/DocumentChoices';
import { OptionsSheet } from '../../components/print/OptionsSheet';
import { PageList } from '../../components/print/PageList';
import { usePaperName } from '../../components/print/PaperOptions';
import { PrintButtons } from '../../components/print/PrintButtons';
import { RuleSetRow } from '../../components/print/RuleSetRow';
import { playersWithStaleSlips } from '../../domain/event/slips.js';
import { countOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useLayout } from '../../hooks/useLayout';
import { useLiveLink } from '../../hooks/useLiveLink';
import { usePrintout } from '../../hooks/usePrintout';
import { CATALOGUE } from '../../print/catalogue.js';
import { reasonFor } from '../../store/notices';
import { space } from '../../theme';

const Preview = ({ event, kind }) => {
  const { panels } = useLayout();
  const paperName = usePaperName();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [choices, setChoices] = useState(() => getDefaultChoices(kind, event));
  const updateChoices = (fields) => setChoices({ ...choices, ...fields });
  // Reset selections that a reprint or a lower `roundCount` has invalidated.
  if (choices.players === 'changed' && playersWithStaleSlips(event).length === 0)
    updateChoices({ players: 'all' });
  if (choices.round > event.roundCount) updateChoices({ round: 'all' });
  const { printout, error, retry } = usePrintout(event, kind, choices);

  const { title, showsRules } = CATALOGUE[kind];
  const length = printout ? countOf(printout.pageCount, 'page') : 'Getting ready…';
  const ruleSet = showsRules && <RuleSetRow event={event} />;
  const form = (
    <DocumentChoices kind={kind} event={event} choices={choices} updateChoices={updateChoices} />
  );
  const toolbar = (
    <>
      <Row>
        <Labelled title={length} detail={paperName} />
        <Button
          variant="outline"
          small
          icon={FilterHorizontalIcon}
          label="Options"
          onPress={() => setSheetOpen(true)}
        />
      </Row>
      {ruleSet}
    </>
  );
  const aside = (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.aside}>
      <Heading>{length}</Heading>
      {ruleSet}
      {form}
    </ScrollView>
  );

  return (
    <Screen
      title={title}
      scroll={false}
      toolbar={!panels && toolbar}
      aside={aside}
      footer={
        <PrintButtons eventId={event.id} kind={kind} choices={choices} ready={Boolean(printout)} />
      }
    >
      {printout && <PageList printout={printout} />}
      {!printout && !error && <Skeleton rows={1} height={280} />}
      {error && (
        <EmptyState {...lookOf('PrintCentre')} title="Can’t show the pages" text={reasonFor(error)}>
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      )}
      {isSheetOpen && <OptionsSheet onClose={() => setSheetOpen(false)}>{form}</OptionsSheet>}
    </Screen>
  );
};

const UNKNOWN = { title: 'Print preview', lockedBecause: () => 'There is no such document.' };

export const PrintPreviewScreen = ({ event, route }) => {
  const go = useEventNavigation(event.id);
  const live = useLiveLink(event.id);
  const { kind } = route.params;
  const { title, lockedBecause } = Object.hasOwn(CATALOGUE, kind) ? CATALOGUE[kind] : UNKNOWN;
  const reason = lockedBecause?.(event, live);
  if (!reason) return <Preview key={kind} event={event} kind={kind} />;
  return (
    <Screen title={title}>
      <EmptyState {...lookOf('PrintCentre')} title="Nothing to print yet" text={reason}>
        <Button label="Go to Print Centre" onPress={() => go.backTo('PrintCentre')} />
      </EmptyState>
    </Screen>
  );
};

const styles = StyleSheet.create({ aside: { gap: space.lg, paddingBottom: space.xl } });
