import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Card, RowCard } from '../../ui/Card';
import { InfoRow, LinkRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const PROMISES = [
  {
    icon: Smartphone,
    title: 'Your record lives on your phone',
    hint: 'There is no account, and Wagelight has no server. We cannot see your record. It is part of your iPhone’s own backup, if you make one.',
  },
  {
    icon: EyeOff,
    title: 'No ads and no tracking',
    hint: 'Wagelight collects nothing about you or how you use it.',
  },
  {
    icon: Cloud,
    title: 'Copies go only to your iCloud Drive',
    hint: 'And only if you turn that on. Anyone who can open your iCloud Drive can read them.',
  },
  {
    icon: Share,
    title: 'You decide what is sent',
    hint: 'Wagelight sends nothing to a client, an employer or Social Security. You share timesheets and reports yourself.',
  },
  {
    icon: MessageCircle,
    title: 'The coach asks first',
    hint: 'If you agree, your question and the hours of your fast go to the provider you chose. Journal entries and earlier messages go only if you add them. Your work, money and benefit records never go.',
  },
];

export function AboutScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page title="About Wagelight">
      <Section title="Privacy promise">
        <RowCard>
          {PROMISES.map(promise => (
            <InfoRow key={promise.title} {...promise} />
          ))}
        </RowCard>
      </Section>
      <Section title="Not advice">
        <Card>
          <Text weight="bold">
            Wagelight is not legal, medical, tax or benefits advice, and it decides nothing about
            your benefits.
          </Text>
          <Text variant="small" ink="muted">
            Its figures are estimates from the hours and rates you enter. It has no link to Social
            Security. Rules and amounts change, so check with Social Security or a benefits
            counselor before you rely on one. Talk to a doctor before you fast.
          </Text>
        </Card>
      </Section>
      <Section title="Credits" note={`Wagelight version ${version}`}>
        <RowCard>
          <LinkRow
            icon={ScrollText}
            title="Licenses"
            hint="Fonts, the King James text and open-source software"
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowCard>
      </Section>
    </Page>
  );
}
