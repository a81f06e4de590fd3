import { isSameFile, type ListedCopy } from '@wagelight/record/snapshot/listCopies';
import type { ReactElement } from 'react';
import { useZone } from '../../store/liveClock';
import { useHourStyle } from '../../store/preferences';
import { RowCard } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ChoiceRow, InfoRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { copyHint, copyTitle } from './copyWords';

const PLACES = { iCloud: 'In iCloud Drive', safetyCopies: 'Safety copies on this phone' };

interface CopyChoicesProps {
  copies: ListedCopy[];
  chosen: ListedCopy | undefined;
  onChoose: (copy: ListedCopy) => void;
}

export function CopyChoices({ copies, chosen, onChoose }: CopyChoicesProps): ReactElement {
  const zone = useZone();
  const hourStyle = useHourStyle();
  const wordsOf = (copy: ListedCopy): { title: string; hint: string } => ({
    title: copyTitle(copy, zone, hourStyle),
    hint: copyHint(copy),
  });
  const usable = copies.filter(copy => copy.state !== 'refused');
  const refused = copies.filter(copy => copy.state === 'refused');
  // There are at most three safety copies, so the latest of both kinds are on view.
  const places = (['safetyCopies', 'iCloud'] as const).filter(place =>
    usable.some(copy => copy.place === place),
  );

  return (
    <>
      {places.map(place => (
        <Section key={place} title={PLACES[place]}>
          <Column role="radiogroup" aria-label={PLACES[place]}>
            <RowCard>
              {usable
                .filter(copy => copy.place === place)
                .map(copy => (
                  <ChoiceRow
                    key={copy.name}
                    {...wordsOf(copy)}
                    chosen={isSameFile(copy, chosen)}
                    onPress={() => onChoose(copy)}
                  />
                ))}
            </RowCard>
          </Column>
        </Section>
      ))}
      {refused.length > 0 && (
        <Section title="Cannot be restored">
          <RowCard>
            {refused.map(copy => (
              <InfoRow key={copy.place + copy.name} {...wordsOf(copy)} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
