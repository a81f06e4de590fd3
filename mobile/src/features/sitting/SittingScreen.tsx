import { sittingRate } from '@wagelight/core/work/sittingRate';
import {
  readSittingDetails,
  type SittingDetails,
} from '@wagelight/record/editing/readSittingDetails';
import Briefcase from 'lucide-react-native/icons/briefcase';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation, useClose } from '../../navigation/useAppNavigation';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { Placeholder } from '../../ui/Placeholder';
import { Section } from '../../ui/Section';
import { perHour } from '../clients/rateWords';
import { SittingNotes } from './SittingNotes';
import { SittingParts } from './SittingParts';
import { SittingUndo } from './UndoButton';
import { useCorrect } from './useCorrect';

function Editor(details: SittingDetails): ReactElement {
  const { sitting, client } = details;
  const navigation = useAppNavigation();
  const correct = useCorrect();
  const usualRate = sittingRate(client, { ...sitting, ownRate: null });
  return (
    <>
      <SittingParts {...details} />
      <SittingNotes sitting={sitting} />
      <Section title="Client and rate">
        <RowCard>
          <LinkRow
            icon={Briefcase}
            title={client.name}
            spokenAction="change client"
            onPress={() => navigation.navigate('SittingClient', { sitting })}
          />
          <LinkRow
            icon={DollarSign}
            title={perHour(sitting.ownRate ?? usualRate)}
            hint={sitting.ownRate === null ? 'The usual rate' : 'For this sitting only'}
            spokenAction="change rate"
            onPress={() => navigation.navigate('SittingRate', { sitting, usualRate })}
          />
        </RowCard>
      </Section>
      <RowCard>
        <LinkRow
          icon={Trash}
          tone="danger"
          title="Delete sitting"
          trailingIcon={null}
          onPress={() => correct({ kind: 'delete', sittingId: sitting.id })}
        />
      </RowCard>
    </>
  );
}

/** It stays open after a deletion, so that a slip is seen and Undo is at hand. */
export function SittingScreen({ route }: ScreenProps<'Sitting'>): ReactElement {
  const { sittingId } = route.params;
  const close = useClose();
  const query = useRecordQuery(readSittingDetails, sittingId);
  return (
    <Page
      title="Edit sitting"
      showsMoney={query.data !== null}
      footer={<SittingUndo sittingId={sittingId} />}
    >
      <Loaded query={query}>
        {details =>
          details ? (
            <Editor {...details} />
          ) : (
            <Placeholder
              icon={Trash}
              tone="neutral"
              title="This sitting is gone"
              message="Its time and notes are no longer in your record."
              action={{ label: 'Done', onPress: close }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
