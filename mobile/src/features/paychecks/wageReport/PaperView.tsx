import {
  fullTitle,
  tableGroups,
  type Paper,
  type PaperTable,
} from '@wagelight/documents/paper/paper';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { CardList } from '../../../ui/CardList';
import { Card } from '../../../ui/Card';
import { FactLine } from '../../../ui/FactLine';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TableLines } from './TableLines';

function TablesCard({ tables }: { tables: [PaperTable, ...PaperTable[]] }): ReactElement {
  const [{ caption }] = tables;
  return (
    <Card>
      {caption !== undefined && (
        <Text weight="bold" role="heading">
          {caption}
        </Text>
      )}
      {tables.map((table, index) => (
        <Fragment key={index}>
          {caption !== undefined && <Divider />}
          <TableLines {...table} />
        </Fragment>
      ))}
    </Card>
  );
}

function Masthead({ paper }: { paper: Paper }): ReactElement {
  return (
    <Card>
      <Text variant="heading" role="heading">
        {fullTitle(paper)}
      </Text>
      <Text variant="small" ink="muted">
        {paper.facts.map(({ label, value }) => `${label}: ${value}`).join('\n')}
      </Text>
      <Divider />
      {paper.totals.map((total, index) => (
        <FactLine key={index} weight="bold" {...total} />
      ))}
      <Divider />
      <Text variant="small" ink="muted">
        {paper.notices.join('\n\n')}
      </Text>
    </Card>
  );
}

/** A document's words and figures as a list that scrolls by itself, with `children` above them. */
export function PaperView({
  paper,
  children,
}: {
  paper: Paper;
  children: ReactNode;
}): ReactElement {
  return (
    <CardList
      data={tableGroups(paper)}
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      renderItem={({ item }) => <TablesCard tables={item} />}
      ListHeaderComponent={
        <Column gap="md">
          {children}
          <Masthead paper={paper} />
        </Column>
      }
      ListFooterComponent={
        <Text variant="small" ink="muted">
          {paper.remarks.join(' ')}
        </Text>
      }
    />
  );
}
