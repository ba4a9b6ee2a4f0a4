import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useLiveLink } from '../../hooks/useLiveLink';
import { CATALOGUE } from '../../print/catalogue.js';
import { Grid, useColumns } from '../common/Layout';
import { Section } from '../common/Section';
import { DocumentCard } from './DocumentCard';

const CARD_WIDTH = 128;

const GALLERY_ENTRIES = Object.entries(CATALOGUE).filter(([, { stage }]) => stage);

const STAGES = [...new Set(GALLERY_ENTRIES.map(([, { stage }]) => stage))];

export const Gallery = ({ event }) => {
  const go = useEventNavigation(event.id);
  const live = useLiveLink(event.id);
  // Groups have four documents, so a three-column grid would leave an orphan.
  const maxColumns = useColumns(CARD_WIDTH) >= 4 ? 4 : 2;
  return STAGES.map((title) => (
    <Section key={title} title={title}>
      <Grid minWidth={CARD_WIDTH} most={maxColumns}>
        {GALLERY_ENTRIES.filter(([, { stage }]) => stage === title).map(
          ([kind, { lockedBecause }]) => (
            <DocumentCard
              key={kind}
              kind={kind}
              reason={lockedBecause?.(event, live)}
              onPress={() => go.to('PrintPreview', { kind })}
            />
          ),
        )}
      </Grid>
    </Section>
  ));
};
