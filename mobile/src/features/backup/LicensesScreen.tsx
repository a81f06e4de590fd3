import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CardList } from '../../ui/CardList';
import { Card, RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import licenses from './licenses.json';

export function LicensesScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page title="Licenses" isList>
      <CardList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, license, text } }) => (
          <RowCard>
            <LinkRow
              title={name}
              hint={license}
              onPress={() => navigation.navigate('License', { name, text })}
            />
          </RowCard>
        )}
      />
    </Page>
  );
}

export function LicenseScreen({ route: { params } }: ScreenProps<'License'>): ReactElement {
  return (
    <Page title={params.name}>
      <Card>
        {params.text.split('\n').map((paragraph, index) => (
          <Text key={index} variant="small" selectable>
            {paragraph}
          </Text>
        ))}
      </Card>
    </Page>
  );
}
