import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CONTENT_STYLE } from '../../ui/Body';
import { Card, RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import licenses from './licenses.json';

export function LicensesScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page title="Licenses" isList>
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        contentContainerStyle={CONTENT_STYLE}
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
